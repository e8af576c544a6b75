const { DateTimeFormat } = Intl;

/**
 * Simulates a time zone change under Hermes: new formatters use `timeZone`,
 * while Date and existing formatters keep the previous one. `forcedOptions`
 * override the caller's options. `jest.restoreAllMocks` reverts the change.
 */
export function setDeviceTimeZone(timeZone, forcedOptions = {}) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { timeZone, ...options, ...forcedOptions }),
    );
}
