/** Navigates through the browser's history, which keeps the app's state and skips a reload. */
export function navigateInApp(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}
