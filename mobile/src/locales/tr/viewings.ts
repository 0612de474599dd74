import type { Messages } from '../types';

export const messageEvents: Messages['messageEvents'] = {
  viewing_offered: 'Randevu saatleri önerildi',
  viewing_booked: 'Randevu alındı',
  viewing_cancelled: 'Randevu iptal edildi',
  listing_rented: 'Bu ev kiralandı',
};

export const viewing: Messages['viewing'] = {
  title: {
    in_person: 'Ev gezme randevusu',
    video: 'Görüntülü randevu',
  },
  status: {
    booked: 'Alındı. Takvim dosyası e-postanda.',
    cancelled: 'İptal edildi',
  },
  offerClosed: 'Bu saatler artık geçerli değil.',
  choose: 'Seç',
  available: 'Önerildi',
  unavailable: 'Müsait değil',
  join: 'Görüşmeye katıl',
  keep: 'Kalsın',
  cancel: {
    label: 'Randevuyu iptal et',
    title: 'Randevu iptal edilsin mi?',
    message: 'İkinize de e-posta gider ve saat yeniden boşalır.',
    confirm: 'Evet, iptal et',
  },
  withdraw: {
    label: 'Öneriyi geri çek',
    title: 'Bu saatler geri çekilsin mi?',
    message: 'İstediğin zaman yeni saatler önerebilirsin.',
    confirm: 'Evet, geri çek',
  },
  decline: {
    label: 'Hiçbiri uymuyor',
    title: 'Bu saatler reddedilsin mi?',
    message: 'Yeni saatler almak için sana uyan günleri yaz.',
    confirm: 'Evet, reddet',
  },
};

export const viewingOffer: Messages['viewingOffer'] = {
  title: 'Randevu öner',
  modeLabel: 'Randevu türü',
  mode: {
    in_person: 'Yüz yüze',
    video: 'Görüntülü',
  },
  hint: {
    in_person: 'Öneri yanıt sayılır, bu yüzden tam adresi paylaşır.',
    video: 'Bağlantı randevu alınınca görünür. Öneri yanıt sayılır, bu yüzden tam adresi paylaşır.',
  },
  link: 'Görüşme bağlantısı',
  invalidLink: 'Yalnızca https:// ile başlayan görüşme bağlantısını yapıştır.',
  timesLabel: 'Her biri 30 dakikalık en fazla beş randevu',
  day: 'Gün %{number}',
  time: 'Saat %{number}',
  removeTime: 'Kaldır: saat %{number}',
  addTime: 'Saat ekle',
  timeInPast: 'Bu saatlerden biri geçti. Daha geç bir saat seç.',
  tooFarAhead: 'Önümüzdeki %{limit} gün içinden saat seç.',
  send: 'Saatleri gönder',
};

export const enquiries: Messages['enquiries'] = {
  title: 'Başvurular',
  count: {
    one: '1 başvuru',
    other: '%{count} başvuru',
  },
  unansweredCount: '%{count} yanıtsız',
  unanswered: 'Yanıtlanmadı',
  answered: 'Yanıtlandı',
  viewingAt: 'Randevu: %{time}',
  emptyTitle: 'Açık başvuru yok',
  emptyMessage: 'Biri bu ev için yazdığında burada görürsün.',
  rented: {
    title: 'Kiralandı olarak işaretlensin mi?',
    message: {
      one: 'Soran kişiye haber verip randevuları iptal edeceğiz.',
      other: 'Soran %{count} kişiye haber verip randevuları iptal edeceğiz.',
    },
    confirm: 'İşaretle ve haber ver',
  },
};

export const availability: Messages['availability'] = {
  title: 'Hâlâ müsait mi?',
  message: 'Yanıt gelmezse bu ilanı %{date} tarihinde duraklatacağız.',
  confirm: 'Evet, hâlâ müsait',
  done: 'Teşekkürler. İlanın aramada kalıyor.',
};
