import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { HttpError } from '../../../test/api/HttpRouter';
import { SIGN_IN_CODE } from '../../../test/api/UserDirectory';
import { createProfile } from '../../../test/factories';
import { enterText, pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const EMAIL = 'sam@homestretch.test';

async function renderSignIn() {
  return (await renderApp({ signIn: false })).services;
}

async function submitEmail(email = EMAIL) {
  await enterText('Email', email);
  await pressControl('Send me a code');
}

function limitCodeRequests(server, retryAfterSec) {
  server.addRoute('post', '/auth/email/request', () => {
    const response = {
      status: 429,
      data: JSON.stringify({ code: 'rate_limited' }),
      headers: { 'retry-after': String(retryAfterSec) },
    };
    throw new AxiosError('rate limited', AxiosError.ERR_BAD_REQUEST, undefined, null, response);
  });
}

describe('the email step', () => {
  test('an address is trimmed and put in lower case', async () => {
    await renderSignIn();
    await submitEmail(' Sam@Homestretch.TEST ');
    expect(screen.getByText(`Enter the code we sent to ${EMAIL}.`)).toBeOnTheScreen();
  });

  test('a malformed address is explained without a request', async () => {
    const { server } = await renderSignIn();
    await submitEmail('sam@home');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com.');
    expect(server.requests).not.toContain('POST /auth/email/request');
  });

  test.each([
    ['no connection', 'unreachable', /You’re offline/],
    ['a mail failure', new HttpError(503, 'mail_unavailable'), /can’t send email right now/],
    ['a refused address', new HttpError(422, 'invalid_request'), /Check the spelling/],
  ])('%s is explained and keeps the address', async (_, fault, expected) => {
    const { server } = await renderSignIn();
    server.getFault = () => fault;
    await submitEmail();
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('a rate limit says how long to wait', async () => {
    limitCodeRequests((await renderSignIn()).server, 601);
    await submitEmail();
    expect(screen.getByRole('alert')).toHaveTextContent('Too many tries. Try again in 11 minutes.');
  });

  test('a request within the resend interval continues to the code step', async () => {
    limitCodeRequests((await renderSignIn()).server, 20);
    await submitEmail();
    expect(screen.getByLabelText('Six-digit code')).toBeOnTheScreen();
  });

  test('an expired sign-in says that the workouts are safe', async () => {
    const { services } = await renderApp();
    services.server.users.revokeTokens();
    services.network.setOnline(true);
    await advanceTime(0);
    expect(screen.getByText(/Your workouts are safe on this phone/)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  test('a pasted code with spaces takes a new member to Onboarding', async () => {
    await renderSignIn();
    await submitEmail();
    await enterText('Six-digit code', ` ${SIGN_IN_CODE.slice(0, 3)} ${SIGN_IN_CODE.slice(3)}\n`);
    expect(screen.getByRole('heading', { name: 'About you' })).toBeOnTheScreen();
  });

  test('a returning member goes to Home', async () => {
    (await renderSignIn()).server.users.signIn(EMAIL, createProfile());
    await submitEmail();
    await enterText('Six-digit code', SIGN_IN_CODE);
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test.each([
    ['invalid_code', /isn’t right/],
    ['code_expired', /has expired/],
    ['too_many_attempts', /Too many wrong codes/],
  ])('%s is explained and clears the code', async (code, expected) => {
    const { server } = await renderSignIn();
    await submitEmail();
    server.getFault = () => new HttpError(400, code);
    await enterText('Six-digit code', '000000');
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('a code entered offline can be sent again without retyping', async () => {
    const { network } = await renderSignIn();
    await submitEmail();
    network.setOnline(false);
    await enterText('Six-digit code', SIGN_IN_CODE);
    network.setOnline(true);
    await pressControl('Sign in');
    expect(screen.getByRole('heading', { name: 'About you' })).toBeOnTheScreen();
  });

  test('an incomplete code is not sent', async () => {
    await renderSignIn();
    await submitEmail();
    await enterText('Six-digit code', '48');
    await pressControl('Sign in');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter all six digits.');
  });

  test('a new code can be requested after 30 seconds', async () => {
    const { server } = await renderSignIn();
    await submitEmail();
    await advanceTime(29_000);
    expect(screen.getByText('Send a new code in 0:01')).toBeOnTheScreen();
    await advanceTime(1_000);
    await pressControl('Send a new code');
    expect(
      server.requests.filter((request) => request === 'POST /auth/email/request'),
    ).toHaveLength(2);
    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });
});
