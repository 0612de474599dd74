export const scamWarning = {
  title: {
    advance_payment: 'Evi görmeden ödemeye dikkat',
    wire_service: 'Nakit transferine ve kriptoya dikkat',
    gift_card: 'Hediye kartlarına dikkat',
    keys_by_post: 'Kargoyla anahtara dikkat',
    off_app_contact: 'Uygulama dışına çıkarken dikkat',
  },
  advice: 'Bu, dolandırıcılıkta sık görülür. Evi görüp sözleşme imzalamadan ödeme yapma.',
  report: 'Şikâyet et',
};

export const riskSignals = {
  title: 'Risk işaretleri',
  count: { one: '%{count} risk işareti', other: '%{count} risk işareti' },
  footnote: 'Otomatik olarak bulundu. Bir işaret kanıt değildir.',
  reusedPhoto: {
    title: 'Başka bir hesabın kullandığı fotoğraf',
    description: 'Önce “%{title}” ilanı için yüklendi.',
    thisPhoto: 'Bu ilan',
    otherPhoto: 'Diğer ilan',
    open: 'Diğer ilanı aç',
  },
  lowRent: {
    title: 'Kira, yerel medyanın yarısından az',
    description: 'İstenen kira %{price}. Burada bu tür için medyan %{median}.',
  },
  wording: {
    advance_payment: 'Evi görmeden ödeme',
    wire_service: 'Nakit transferi ya da kripto',
    gift_card: 'Hediye kartları',
    keys_by_post: 'Kargoyla anahtar',
    off_app_contact: 'Uygulama dışında iletişim',
  },
  quote: '“%{sentence}”',
};

export const priceRange = {
  room: '%{city} şehrinde çoğu odanın kirası %{min} ile %{max} arasında.',
  studio: '%{city} şehrinde çoğu stüdyonun kirası %{min} ile %{max} arasında.',
  flat: '%{city} şehrinde çoğu dairenin kirası %{min} ile %{max} arasında.',
};
