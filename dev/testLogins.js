export const TEST_PASSWORD = 'nothing-but-net';

export const HEAD_COACH = {
  id: 'demo-head-coach',
  email: 'coach@arcbook.test',
  password: TEST_PASSWORD,
  displayName: 'Dana Whitfield',
};

export const ASSISTANT_COACH = {
  id: 'demo-assistant-coach',
  email: 'assistant@arcbook.test',
  password: TEST_PASSWORD,
  displayName: 'Luis Ortega',
};
