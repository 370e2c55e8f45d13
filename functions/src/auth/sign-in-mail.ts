import type { Locale } from '@chaikha/domain';

import type { MailMessage } from '../core/services';

export function composeSignInMail(
  locale: Locale,
  signInCode: string,
  lifetimeMinutes: number,
): Omit<MailMessage, 'to'> {
  if (locale === 'th') {
    return {
      subject: `${signInCode} คือรหัสเข้าสู่ระบบชายคาของคุณ`,
      text: [
        `รหัสเข้าสู่ระบบชายคาของคุณคือ ${signInCode}`,
        `กรอกรหัสนี้ในแอปภายใน ${lifetimeMinutes} นาที และอย่าบอกรหัสกับผู้อื่น แม้จะเป็นเจ้าหน้าที่นิติบุคคล`,
        'หากคุณไม่ได้ขอรหัสนี้ ไม่ต้องดำเนินการใด ๆ',
      ].join('\n\n'),
    };
  }
  return {
    subject: `${signInCode} is your Chaikha sign-in code`,
    text: [
      `Your Chaikha sign-in code is ${signInCode}`,
      `Enter it in the app within ${lifetimeMinutes} minutes. Never share it, not even with the management office.`,
      'If you did not ask for this code, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}
