/** Moves the phone to `timeZone` as on Hermes, where `Intl` follows and `Date` does not. */
export function mockTimeZone(timeZone: string): void {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locales, options) => new DateTimeFormat(locales, { timeZone, ...options }),
    );
}
