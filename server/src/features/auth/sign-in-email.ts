import type { Language } from '../../lib/field-schemas.js';
import type { EmailContent } from './mailer.js';

export const CODE_LIFETIME_MINUTES = 10;

const STRINGS: Record<Language, Record<'subject' | 'heading' | 'instruction' | 'footer', string>> = {
  tr: {
    subject: 'Tane giriş kodun',
    heading: 'Giriş kodun hazır',
    instruction: `Giriş yapmak için bu kodu Tane'ye yaz. Kod ${CODE_LIFETIME_MINUTES} dakika geçerli; kimseyle paylaşma.`,
    footer: 'Bu kodu sen istemediysen bu e-postayı yok sayabilirsin.',
  },
  en: {
    subject: 'Your Tane sign-in code',
    heading: 'Your sign-in code is ready',
    instruction: `Enter this code in Tane to sign in. It works for ${CODE_LIFETIME_MINUTES} minutes; don't share it with anyone.`,
    footer: "If you didn't ask for this code, you can ignore this email.",
  },
};

export function renderSignInEmail(code: string, language: Language): EmailContent {
  const { subject, heading, instruction, footer } = STRINGS[language];
  return {
    subject: `${subject}: ${code}`,
    text: `${heading}\n\n${code}\n\n${instruction}\n\n${footer}\n`,
    html: `<!doctype html>
<html lang="${language}">
  <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${subject}</title></head>
  <body style="margin:0;padding:32px 16px;background:#E9EAFB;color:#191536;font-family:Nunito,'Segoe UI',Arial,sans-serif">
    <div style="max-width:400px;margin:0 auto;padding:32px 24px;border-radius:24px;background:#FFFFFF;text-align:center">
      <p style="margin:0;color:#5F45D8;font-size:28px;font-weight:900">Tane</p>
      <h1 style="margin:16px 0 8px;font-size:20px">${heading}</h1>
      <p style="margin:0;color:#57547A;font-size:15px;line-height:22px">${instruction}</p>
      <p style="margin:24px 0;padding:16px 0;border-radius:18px;background:#EBE6FD;font-size:34px;font-weight:900;letter-spacing:8px">${code}</p>
      <p style="margin:0;color:#57547A;font-size:13px;line-height:20px">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
