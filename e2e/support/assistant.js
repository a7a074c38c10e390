async function askQuestion(page, question) {
  await page.getByTestId("ask-input").fill(question);
  await page.getByTestId("ask-input").press("Enter");
}

module.exports = { askQuestion };
