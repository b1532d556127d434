/** Replaces the system's notifications, which no test can click, with a list that it can. */
export const catchNotifications = (page) =>
    page.addInitScript(() => {
        window.shownNotifications = [];
        window.Notification = class extends EventTarget {
            static get permission() {
                return 'granted';
            }
            constructor(title) {
                super();
                window.shownNotifications.push(
                    Object.assign(this, { title, close: () => undefined }),
                );
            }
        };
    });

export const notificationTitles = ({ page }) =>
    page.evaluate(() => window.shownNotifications.map(({ title }) => title));

export const tapNotification = ({ page }) =>
    page.evaluate(() => window.shownNotifications.at(-1).dispatchEvent(new Event('click')));
