import type { Messages } from '../types';

export const shortlist: Messages['shortlist'] = {
  title: 'Ortak listemiz',
  invitation: 'İlanları toplayın, birlikte oylayın',
  entryCount: { one: '1 ilan', other: '%{count} ilan' },
  unvotedCount: { one: '1 tanesi oyunu bekliyor', other: '%{count} tanesi oyunu bekliyor' },
  empty: {
    title: 'Henüz ilan yok',
    message: 'Beğendiğin ilanları ekle. %{name} ile her birini oylayın.',
  },
  ended: { title: 'Bu liste artık yok', message: 'Ortak liste, eşleşmeyle birlikte sona erer.' },
  find: 'Bize bir ev bul',
  budget: 'Birlikte ayda en fazla %{amount} ödeyebilirsiniz',
  noBudget: 'İkiniz de bütçenizi bu şehrin para birimiyle paylaşırsanız bütçelerinizi toplarız.',
  searchingWith: '%{name} ile arıyorsun',
  add: 'Listeye ekle',
  addWith: '%{name} ile ortak listeye ekle',
  isAdded: 'Listenizde',
  addedToast: 'Eklendi. %{name} artık oy verebilir.',
  view: 'Gör',
  perPerson: 'kişi başı',
  you: 'Sen',
  vote: { yes: 'Evet oyu ver', no: 'Hayır oyu ver' },
  partnerVote: { yes: 'Evet', no: 'Hayır', none: 'Oy yok' },
  agreed: 'İkiniz de beğendiniz',
  removal: {
    label: 'Listeden çıkar: %{title}',
    title: 'Bu ilan çıkarılsın mı?',
    message: 'İlan, iki oyla birlikte %{name} için de listeden çıkar.',
    confirm: 'Çıkar',
  },
};
