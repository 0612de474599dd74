import type { Messages } from '../types';

export const reportReview: Messages['reportReview'] = {
  count: { one: '1 vaka bekliyor', other: '%{count} vaka, önce en eski' },
  emptyMessage: 'Karar bekleyen şikâyet yok.',
  title: { listing: 'İlan', user: 'Kullanıcı', message: 'Mesaj' },
  messageFrom: '%{name} adlı kişinin mesajı',
  reportCount: { one: '1 şikâyet', other: '%{count} şikâyet' },
  noViolations: 'Önceki ihlali yok',
  violationCount: { one: 'Önceden 1 ihlal', other: 'Önceden %{count} ihlal' },
  authorDeleted: 'Hesap silindi',
  authorSuspended: 'Askıda',
  copyTitle: 'Şikâyet edildiği hâliyle',
  nothingElse: 'Şikâyet eden kişi yalnızca adı ve fotoğrafı görebiliyordu.',
  reporter: 'Şikâyet eden',
  reportedMessage: 'Şikâyet edilen mesaj',
  amounts: 'Aylık %{price}, depozito %{deposit}',
  dismiss: 'Yok say',
  act: 'İşlem yap',
  remove: {
    listing: 'İlanı yayından kaldır',
    user: 'Fotoğrafları ve tanıtım yazısını kaldır',
    message: 'Mesajı kaldır',
  },
  suspend: 'Hesabı askıya al',
  reasonTitle: { remove: 'Neden kaldırıyorsun?', suspend: 'Neden askıya alıyorsun?' },
  confirmReason: { remove: 'Bu nedenle kaldır', suspend: 'Bu nedenle askıya al' },
  reasons: {
    scam: 'Ev görülmeden ve sözleşme yapılmadan para istemek yasaktır.',
    misleading: 'Bilgiler ya da fotoğraflar yanlış veya yanıltıcı.',
    abuse: 'Taciz, tehdit ve ayrımcılık yasaktır.',
    offensive: 'Cinsel ya da saldırgan içerik yasaktır.',
    spam: 'Spam ve reklam yasaktır.',
  },
  done: {
    dismiss: 'Yok sayıldı.',
    remove: 'Yazdığın nedenle kaldırıldı.',
    suspend: 'Yazdığın nedenle askıya alındı.',
  },
  decided: {
    title: 'Zaten karar verildi',
    message: 'Bu vaka bu arada sonuçlandı. Sıradakiyle devam et.',
  },
};

export const universityReview: Messages['universityReview'] = {
  count: { one: '1 istek bekliyor', other: '%{count} istek, önce en eski' },
  emptyMessage: 'Üniversite bekleyen kimse yok.',
  title: 'Üniversite',
  name: 'Resmî adı',
  nameTaken: 'Bu şehirde bu adda bir üniversite zaten var.',
  shortName: 'Kısa adı (isteğe bağlı)',
  domains: 'Öğrenci e-postası alan adları',
  domainsHint: 'Virgülle ayır ve kontrol et: bu alan adlarındaki her adres bir öğrenciyi doğrular.',
  domainsFormat: 'uni.example gibi alan adları gir.',
  website: 'Öğrencinin belirttiği web sitesi: %{domain}.',
  campus: 'Ana kampüs',
  map: 'Kampüsün işaretli olduğu harita',
  campusHint: 'İşaret kampüsün üzerine gelene kadar haritayı kaydır.',
  add: 'Ekle',
  decline: 'Reddet',
  declineTitle: 'Neden reddediyorsun?',
  confirmDecline: 'Bu nedenle reddet',
  reasons: {
    listed: 'Zaten listede. Resmî adıyla ya da şehriyle ara.',
    unknown: 'Bu üniversiteyi bulamadık. Web sitesiyle birlikte yeniden iste.',
    notUniversity: 'Yalnızca üniversiteleri ve yüksekokulları listeliyoruz.',
  },
  done: { add: 'Eklendi.', decline: 'Yazdığın nedenle reddedildi.' },
};

export const suspendedAccounts: Messages['suspendedAccounts'] = {
  title: 'Askıdaki hesaplar',
  since: '%{date} tarihinden beri',
  emptyTitle: 'Askıda hesap yok',
  emptyMessage: 'Bir şikâyet üzerine askıya aldığın hesaplar burada görünür.',
  lift: {
    action: 'Kaldır',
    actionFor: 'Askıyı kaldır: %{name}',
    title: 'Askı kaldırılsın mı?',
    message:
      '%{name} Semestead’i yeniden kullanabilir. İlanları, profili ve sohbetleri geri gelir.',
    confirm: 'Askıyı kaldır',
    done: 'Askı kaldırıldı.',
  },
};

export const decisionLog: Messages['decisionLog'] = {
  title: 'Karar geçmişi',
  emptyTitle: 'Henüz karar yok',
  emptyMessage: 'Tüm moderatörlerin kararları burada görünür.',
  byline: '%{moderator}, %{date}, %{time}',
  action: {
    approve_listing: 'İlan onaylandı',
    reject_listing: 'İlan reddedildi',
    approve_student: 'Öğrenci doğrulandı',
    reject_student: 'Mektup reddedildi',
    dismiss_report: 'Şikâyet yok sayıldı',
    remove_listing: 'İlan yayından kaldırıldı',
    remove_profile: 'Fotoğraflar ve tanıtım yazısı kaldırıldı',
    remove_message: 'Mesaj kaldırıldı',
    suspend_account: 'Hesap askıya alındı',
    lift_suspension: 'Askı kaldırıldı',
    add_university: 'Üniversite eklendi',
    decline_university: 'Üniversite reddedildi',
  },
};
