import type { Messages } from '../types';

export const roommateProfile: Messages['roommateProfile'] = {
  title: 'Ev arkadaşı profili',
  fields: {
    photos: 'Fotoğraflar',
    budget: 'Aylık bütçe',
    university: 'Üniversite',
    moveIn: 'Taşınma',
    schedule: 'Günlük düzen',
    cleanliness: 'Tertip',
    smoking: 'Sigara',
    pets: 'Evcil hayvan',
    partyLevel: 'Partiler',
    bio: 'Hakkında',
  },
  habits: {
    schedule: { early: 'Erkenci', flexible: 'Esnek saatler', night: 'Gece kuşu' },
    cleanliness: {
      level1: 'Dağınıklık sorun değil',
      level2: 'Biraz dağınık',
      level3: 'Oldukça düzenli',
      level4: 'Düzenli',
      level5: 'Çok titiz',
    },
    smoking: { no: 'Sigara içmez', outside: 'Dışarıda içer', yes: 'Evde içer' },
    pets: { none: 'Hayvan istemez', ok: 'Hayvan olabilir', have: 'Evcil hayvanı var' },
    partyLevel: {
      level1: 'Sessiz ev',
      level2: 'Nadiren parti',
      level3: 'Ara sıra parti',
      level4: 'Çoğu hafta parti',
      level5: 'Partiye hep hazır',
    },
  },
  unnamed: 'Öğrenci',
  verified: 'Doğrulanmış öğrenci',
  budgetRange: 'Aylık %{min} – %{max}',
  budgetAmount: 'Aylık %{amount}',
  universityAndMonth: '%{university}, %{month} itibarıyla',
  fromMonth: 'Taşınma: %{month}',
  private: 'Gizli',
  somePrivate: 'Bazı yanıtlar gizli',
  score: {
    label: 'Uyum 100 üzerinden %{score}',
    title: 'Neden %{score}?',
    points: '%{points}/%{max}',
    footnote: 'Yanıtlarınız ne kadar yakınsa puan o kadar yüksek olur. Toplam yuvarlanır.',
    privateFootnote:
      'Yanıtlarınız ne kadar yakınsa puan o kadar yüksek olur. Gizli bir yanıt her zaman puanın yarısını alır, böylece puandan anlaşılmaz.',
  },
  message: '%{name} ile yazış',
  gone: {
    title: 'Bu profil görüntülenemiyor',
    message: 'Duraklatılmış ya da kaldırılmış olabilir.',
  },
};

export const profileEditor: Messages['profileEditor'] = {
  title: 'Profilin',
  open: 'Ev arkadaşı profilini düzenle',
  budgetMin: 'En az',
  budgetMax: 'En çok',
  budgetOrder: 'En az ilk tutar kadar olmalı.',
  noUniversity: 'Üniversiteni seç',
  universityHint: 'Herkese açık değilse “Şehrime yakın” seçeneğinde görünmezsin.',
  bioPlaceholder: 'Ne okuyorsun, seninle yaşamak nasıl?',
  paused: {
    label: 'Profilimi duraklat',
    description: 'Yeni öğrenciler seni görmez. Eşleşmelerin ve sohbetlerin kalır.',
  },
  saved: 'Profil kaydedildi.',
  visibility: {
    button: '%{field}, görünürlük: %{visibility}',
    title: 'Bunu kim görsün?',
    everyone: { label: 'Herkes', description: 'Doğrulanmış tüm öğrenciler' },
    matches: { label: 'Eşleşmeler', description: 'Birbirinizi beğendikten sonra' },
    hidden: { label: 'Gizli', description: 'Yalnızca sen. Yine de gördüğün puanları etkiler.' },
  },
  preview: { open: 'Önizleme', everyone: 'Herkes için', matches: 'Eşleşme için' },
};

export const deck: Messages['deck'] = {
  like: 'Beğen',
  pass: 'Geç',
  undo: 'Son geçileni geri al',
  openProfile: 'Profilin tamamını gör',
  settings: 'Kimleri görüyorsun?',
  nearby: { label: 'Şehrime yakın', description: '%{city} ve 50 km çevresindeki öğrenciler' },
  empty: {
    title: 'Şimdilik başka öğrenci yok',
    message: 'Herkesi gördün. Dönem yaklaştıkça yeni öğrenciler katılır.',
    nearbyMessage: 'Şehrine yakın herkesi gördün.',
    widen: 'Daha uzağa bak',
    refresh: 'Yenile',
  },
  limit: {
    title: 'Bugünlük bu kadar',
    message:
      '%{limit} kaydırma hakkını kullandın. Hakların %{duration} sonra, saat %{time} olunca yenilenir.',
  },
  unverified: {
    title: 'Yalnızca öğrenciler',
    message: 'Buradaki herkes doğrulanmış öğrenci. Tanışmak için üniversiteni doğrula.',
    action: 'Öğrenciliğimi doğrula',
  },
  noProfile: {
    title: 'Kendini tanıt',
    message:
      'Bütçeni ve yaşam tarzını ekle, sana en uygun kişileri önce gösterelim. Her yanıtı kimin göreceğini sen seçersin.',
    action: 'Profilimi oluştur',
  },
  paused: {
    title: 'Profilin duraklatıldı',
    message: 'Yeni öğrenciler seni göremez, sen de onları göremezsin. Eşleşmelerin duruyor.',
    action: 'Profilimi yeniden aç',
  },
};

export const matches: Messages['matches'] = {
  title: 'Eşleşmeler',
  buttonLabel: 'Eşleşmeler, %{count}',
  matchedOn: 'Eşleşme: %{date}',
  actionsFor: '%{name} için diğer işlemler',
  sheet: {
    title: 'Eşleştiniz',
    message: '%{name} ile ev arkadaşı olabilirsiniz.',
    open: 'Merhaba de',
    close: 'Belki sonra',
  },
  empty: {
    title: 'Henüz eşleşme yok',
    message: 'Bir öğrenciyle birbirinizi beğendiğinizde burada sohbet edebilirsiniz.',
    action: 'Öğrencileri gör',
  },
  unmatch: {
    action: 'Eşleşmeyi kaldır',
    title: '%{name} ile eşleşme kaldırılsın mı?',
    message: 'Sohbet ikiniz için de kaybolur ve yeniden eşleşemezsiniz.',
    done: '%{name} ile eşleşmen kaldırıldı.',
  },
  ended: {
    title: 'Biten eşleşmeler',
    endedOn: 'Bitiş: %{date}',
    emptyTitle: 'Biten eşleşme yok',
    explanation: 'Şikâyet etmen gerekirse diye biten eşleşmeler 30 gün burada kalır.',
  },
};
