import type { Role } from '../../src/features/records/schemas.js';
import { pickInteger, pickItem } from './seed-values.js';
import { OVERDUE_STUDENT, type SeedStudent } from './students.js';
import type { SeedTask } from './tasks.js';

export type SeedMessage = { sender: Role; minutesAgo: number; body: string; isUnread?: boolean };

const OVERDUE_TASKS: SeedTask[] = [
  {
    title: 'Edebî sanatlar tekrarı',
    createdDaysAgo: 7,
    dueInDays: -3,
    subjectName: 'AYT Edebiyat',
    topicName: 'Edebî Sanatlar',
  },
  { title: 'Bir Türkçe branş denemesi çöz', createdDaysAgo: 5, dueInDays: -2, subjectName: 'TYT Türkçe' },
  {
    title: 'Harita bilgisi soruları',
    createdDaysAgo: 2,
    dueInDays: -1,
    subjectName: 'TYT Coğrafya',
    topicName: 'Harita Bilgisi',
    targetQuestionCount: 40,
  },
];

/** Oldest message first. */
export const THREADS_BY_STUDENT_NAME: Record<string, SeedMessage[]> = {
  'Elif Yılmaz': [
    { sender: 'coach', minutesAgo: 3050, body: 'Elif, son denemede netlerin yine yükselmiş. Tebrik ederim!' },
    { sender: 'student', minutesAgo: 3010, body: 'Teşekkürler hocam! Türkçede süreyi ilk kez yetiştirdim.' },
    { sender: 'student', minutesAgo: 1500, body: 'Gazlarda hâlâ çok yanlışım çıkıyor. Konuyu baştan mı çalışayım?' },
    {
      sender: 'coach',
      minutesAgo: 1470,
      body: 'Baştan başlamana gerek yok. Önce yanlışlarını incele, takıldığın soruları görüşmede birlikte çözelim.',
    },
    { sender: 'student', minutesAgo: 1460, body: 'Tamam hocam, işaretleyip getiririm.' },
    { sender: 'coach', minutesAgo: 45, body: 'Bu haftaki görüşmeyi 18.00’de yapalım, uygun mu?', isUnread: true },
  ],
  'Can Demir': [
    {
      sender: 'coach',
      minutesAgo: 1600,
      body: 'Can, birkaç gündür çalışma göremedim. Her şey yolunda mı?',
      isUnread: true,
    },
  ],
  'Zeynep Kaya': [
    { sender: 'coach', minutesAgo: 320, body: 'Zeynep, üç görevin gecikmiş. Programı hafifletelim mi?' },
    { sender: 'student', minutesAgo: 22, body: 'Hocam bu hafta yazılılar vardı, yetiştiremedim.', isUnread: true },
    { sender: 'student', minutesAgo: 21, body: 'İki gün içinde hepsini bitireceğim.', isUnread: true },
  ],
  'Defne Öztürk': [
    {
      sender: 'student',
      minutesAgo: 130,
      body: 'Hocam matematik soru bankam bitti. Hangi kaynağa geçeyim?',
      isUnread: true,
    },
  ],
  'İpek Şahin': [
    { sender: 'student', minutesAgo: 4500, body: 'Günlük hedefimi biraz artırabilir miyim?' },
    { sender: 'coach', minutesAgo: 4440, body: 'Bir hafta daha böyle devam et, sonra birlikte artıralım.' },
  ],
};

export function listAssignedSeedTasks(student: SeedStudent): SeedTask[] {
  const { email, subjectNames } = student;
  const subjectName = pickItem(email, subjectNames.slice(0, 2));
  const targetQuestionCount = pickItem(email, [200, 250, 300]);
  return [
    {
      title: `${subjectName}: ${targetQuestionCount} soru çöz`,
      note: 'Süre tutarak çöz, yanlışlarını işaretle.',
      createdDaysAgo: pickInteger(`${email}:created`, 2, 4),
      dueInDays: pickInteger(`${email}:due`, 1, 4),
      subjectName,
      targetQuestionCount,
    },
    { title: 'Yanlış defterini gözden geçir', createdDaysAgo: 9, dueInDays: -4, doneDaysAgo: 5 },
    ...(student === OVERDUE_STUDENT ? OVERDUE_TASKS : []),
  ];
}
