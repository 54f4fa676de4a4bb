/** Android's time dialog. A test says what the user will pick. */
module.exports = { open: jest.fn(async () => ({ action: 'dismissedAction' })), dismiss: jest.fn() };
