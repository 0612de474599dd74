import type { Messages } from '../types';

export const report: Messages['report'] = {
  action: {
    listing: 'Bu ilanı şikâyet et',
    user: 'Şikâyet et: %{name}',
    message: 'Bu mesajı şikâyet et',
  },
  question: {
    listing: 'Bu ilandaki sorun ne?',
    user: 'Sorun ne?',
    message: 'Bu mesajdaki sorun ne?',
  },
  explanation: {
    listing: '%{name} kimin şikâyet ettiğini öğrenmez.',
    user: 'Moderatörler profilini ve son mesajlarınızı görür. %{name} kimin şikâyet ettiğini öğrenmez.',
    message: 'Moderatörler bu mesajı ve öncekileri görür. %{name} kimin şikâyet ettiğini öğrenmez.',
  },
  reason: {
    scam: 'Dolandırıcılık ya da para talebi',
    inaccurate: 'Yanlış bilgi ya da fotoğraf',
    unavailable: 'Artık müsait değil',
    impersonation: 'Sahte profil',
    harassment: 'Taciz ya da tehdit',
    discrimination: 'Ayrımcılık',
    inappropriate: 'Cinsel ya da saldırgan içerik',
    spam: 'Spam',
    other: 'Başka bir şey',
  },
  reasonRequired: 'Bir neden seç.',
  details: 'Ayrıntılar (isteğe bağlı)',
  send: 'Şikâyeti gönder',
  sent: {
    title: 'Bildirdiğin için teşekkürler',
    message: 'Bir moderatör inceleyecek.',
    blockOffer:
      'Bir moderatör inceleyecek. %{name} adlı kişiyi engelleyebilirsin de, ona haber verilmez.',
  },
  messageMenu: { title: 'Gönderen: %{name}', share: 'Kopyala ya da paylaş' },
};

export const block: Messages['block'] = {
  action: 'Engelle: %{name}',
  confirm: {
    title: '%{name} engellensin mi?',
    message:
      'Birbirinizin ilanlarını ve profilini göremez, mesajlaşamazsınız. Eşleşme kalıcı olarak biter. Ona haber verilmez.',
    action: 'Engelle',
  },
  done: '%{name} engellendi.',
  unblock: {
    action: 'Engeli kaldır',
    actionFor: 'Engeli kaldır: %{name}',
    title: '%{name} için engel kaldırılsın mı?',
    message: 'İlanlarla ilgili sohbetleriniz yeniden açılır. Eşleşme geri gelmez.',
    done: '%{name} için engel kaldırıldı.',
  },
  list: {
    title: 'Engellenenler',
    since: '%{date} tarihinden beri',
    emptyTitle: 'Kimseyi engellemedin',
    emptyMessage: 'Birini sohbetinin, profilinin ya da ilanının menüsünden engelleyebilirsin.',
  },
};

export const accountData: Messages['accountData'] = {
  download: {
    label: 'Verilerimi indir',
    description: 'Hakkında sakladıklarımızı içeren bir dosya.',
  },
  deletion: {
    label: 'Hesabı sil',
    title: 'Hesabın silinsin mi?',
    message: 'Bu işlem hemen gerçekleşir ve geri alınamaz.',
    erasedTitle: 'Silinenler',
    erased: {
      profile: 'Adın, e-posta adresin ve profilin',
      listings: 'İlanların, fotoğrafların ve belgelerin',
      activity: 'Favorilerin, kaydırmaların ve eşleşmelerin',
      messages: 'Gönderdiğin tüm mesajlar',
    },
    keptTitle: 'Kalanlar',
    kept: 'Yazıştığın kişilerin kendi mesajları kalır, adının yerinde “Silinmiş kullanıcı” yazar. Şikâyet edilen içeriklerin kopyası karardan sonra 90 gün saklanır. Bir şikâyet askıya almayla sonuçlanırsa e-posta adreslerin yeniden kullanılamaz.',
    keptSuspended: 'Hesabın askıda olduğu için bu e-posta adresiyle yeniden kayıt olunamaz.',
    action: 'Hesabımı sil',
    confirm: {
      title: 'Kalıcı olarak silinsin mi?',
      message: '%{email} hesabı geri getirilemez.',
      action: 'Kalıcı olarak sil',
    },
    done: 'Hesabın silindi.',
  },
};

export const suspension: Messages['suspension'] = {
  title: 'Hesabın askıya alındı',
  message: 'Başkaları ilanlarını ve profilini göremez, sohbetlerin de kapalı.',
  reason: 'Moderatörün belirttiği neden',
  appeal: 'Bir hata mı var? Bize yaz',
};

export const universityRequest: Messages['universityRequest'] = {
  action: 'Üniversitem listede yok',
  message: 'Eklediğimizde sana e-posta göndereceğiz. O zamana kadar şehrinde ev arayabilirsin.',
  name: 'Üniversitenin adı',
  website: 'Web sitesi (isteğe bağlı)',
  websiteFormat: 'uni.example gibi bir web adresi gir.',
  cityRequired: 'Bulunduğu şehri ya da en yakınını seç.',
  send: 'Eklenmesini iste',
  sent: 'Teşekkürler. Sana e-postayla haber vereceğiz.',
  pending: '%{name} için istek gönderdin',
};
