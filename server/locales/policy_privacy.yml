_version: 2
policies.privacy.label:
  en: "Privacy"
  de: "Datenschutz"
  fr: "Confidentialité"
  es: "Privacidad"
  tr: "Gizlilik"
policies.privacy.title:
  en: "Privacy policy"
  de: "Datenschutz&shy;erklärung"
  fr: "Politique de confidentialité"
  es: "Política de privacidad"
  tr: "Gizlilik politikası"
policies.privacy.body:
  en: |
    <p>%{operator} runs Semestead and is responsible for your data. We use it to provide the app and keep it safe. There are no ads and no trackers, and we don't sell it.</p>
    <h2>What we store</h2>
    <dl>
      <dt>Your account</dt>
      <dd>Email address, name, photo, roles, university, city, language and settings, and a session and push token for each phone. There is no password.</dd>
      <dt>Student verification</dt>
      <dd>Your university email address or your admission letter.</dd>
      <dt>Places</dt>
      <dd>What you list, with its exact address, photos and proof, and what you save.</dd>
      <dt>Searches and shortlists</dt>
      <dd>The searches you save and their new places, and the places and votes on a shortlist. A shortlist is shared with that match and deleted when the match ends.</dd>
      <dt>Roommates</dt>
      <dd>Your profile, your swipes and your matches.</dd>
      <dt>Chats</dt>
      <dd>Messages and photos, whether they were read, and when you were last online. For viewings: the times, a video link and your time zone. Chats are not end-to-end encrypted.</dd>
      <dt>Safety</dt>
      <dd>Whom you block, your reports and university requests, and moderators' decisions about you.</dd>
    </dl>
    <p>We remove location tags and other metadata from every photo. We don't store your phone's location. The map sends us the area it shows, also when you centre it on yourself.</p>
    <p>To spot scams, we keep a fingerprint of each photo of a place for as long as the photo, and check listings and messages automatically for typical wording. Only the recipient sees a warning about a message.</p>
    <h2>Who sees it</h2>
    <dl>
      <dt>Other users</dt>
      <dd>Your first name, photo and verified badge, never your email address. Your exact address is shown only to people in a chat about your place.</dd>
      <dt>Verified students</dt>
      <dd>The fields of your roommate profile that you set to everyone. Matches also see those set to matches only. Nobody sees hidden fields.</dd>
      <dt>Moderators</dt>
      <dd>The places and documents you send for review, your full name with a letter or a suspension, and a copy of anything reported. A report about a person or a message includes up to 30 messages between the two of you.</dd>
      <dt>Services</dt>
      <dd>Our hosting, mail and push providers handle data for us. An address search service gets the addresses you look up, without your name. Your phone's map provider draws the map.</dd>
    </dl>
    <h2>How long we keep it</h2>
    <dl>
      <dt>Sign-in codes</dt>
      <dd>Valid for 15 minutes, and stored only as a hash.</dd>
      <dt>Sessions</dt>
      <dd>90 days after their last use.</dd>
      <dt>Unused uploads</dt>
      <dd>One day.</dd>
      <dt>Proofs and letters</dt>
      <dd>30 days after the decision.</dd>
      <dt>Address lookups</dt>
      <dd>Seven days, without a link to you.</dd>
      <dt>Abuse counters</dt>
      <dd>One day, under a hash of your account, email or IP address.</dd>
      <dt>Reports and their copies</dt>
      <dd>90 days after they are resolved, even if the account is deleted.</dd>
      <dt>Everything else</dt>
      <dd>Until you delete it or your account.</dd>
    </dl>
    <h2>Your rights</h2>
    <p>Under Profile &amp; privacy you can correct your details, download your data and delete your account. Deletion is immediate: people you wrote to keep their own messages and see “Deleted user”. We keep the date and kind of moderators' decisions without your name. If your account was suspended, we keep hashes of your email address and your university address so that they can't be used again. If a report about you is open, we keep these hashes until it is decided, and longer only if it leads to a suspension. That suspension also applies to a new account with one of these addresses.</p>
    <p>To object to a use of your data or ask about it, write to %{email}. You can also complain to your data protection authority.</p>
  de: |
    <p>%{operator} betreibt Semestead und ist für deine Daten verantwortlich. Wir nutzen sie, um die App bereitzustellen und sicher zu halten. Es gibt keine Werbung und kein Tracking, und wir verkaufen sie nicht.</p>
    <h2>Was wir speichern</h2>
    <dl>
      <dt>Dein Konto</dt>
      <dd>E-Mail-Adresse, Name, Foto, Rollen, Hochschule, Stadt, Sprache und Einstellungen sowie eine Sitzung und ein Push-Token pro Handy. Ein Passwort gibt es nicht.</dd>
      <dt>Studierendennachweis</dt>
      <dd>Deine Hochschul-E-Mail-Adresse oder dein Zulassungsbescheid.</dd>
      <dt>Inserate</dt>
      <dd>Was du inserierst, mit genauer Adresse, Fotos und Nachweis, und was du dir merkst.</dd>
      <dt>Suchen und gemeinsame Listen</dt>
      <dd>Deine gespeicherten Suchen mit ihren neuen Treffern sowie Unterkünfte und Stimmen auf einer gemeinsamen Liste. Die Liste sieht dein Match; sie wird gelöscht, wenn das Match endet.</dd>
      <dt>WG-Suche</dt>
      <dd>Dein Profil, deine Swipes und deine Matches.</dd>
      <dt>Chats</dt>
      <dd>Nachrichten und Fotos, ob sie gelesen wurden und wann du zuletzt online warst. Bei Besichtigungen: die Termine, ein Videolink und deine Zeitzone. Chats sind nicht Ende-zu-Ende-verschlüsselt.</dd>
      <dt>Sicherheit</dt>
      <dd>Wen du blockierst, deine Meldungen und Hochschulvorschläge sowie Moderationsentscheidungen über dich.</dd>
    </dl>
    <p>Wir entfernen Standortangaben und andere Metadaten aus jedem Foto. Den Standort deines Handys speichern wir nicht. Die Karte sendet uns ihren Ausschnitt, auch wenn du sie auf dich zentrierst.</p>
    <p>Um Betrug zu erkennen, speichern wir zu jedem Foto einer Unterkunft einen Fingerabdruck, solange es das Foto gibt, und prüfen Inserate und Nachrichten automatisch auf typische Formulierungen. Eine Warnung zu einer Nachricht sieht nur, wer sie erhält.</p>
    <h2>Wer es sieht</h2>
    <dl>
      <dt>Andere Nutzende</dt>
      <dd>Deinen Vornamen, dein Foto und dein Verifiziert-Abzeichen, nie deine E-Mail-Adresse. Die genaue Adresse sehen nur Personen in einem Chat zu deinem Inserat.</dd>
      <dt>Verifizierte Studierende</dt>
      <dd>Die Felder deines WG-Profils, die du für alle freigibst. Matches sehen auch die Felder nur für Matches. Verborgene Felder sieht niemand.</dd>
      <dt>Das Moderationsteam</dt>
      <dd>Inserate und Dokumente, die du einreichst, deinen vollen Namen bei einem Bescheid oder einer Sperre und eine Kopie von allem, was gemeldet wird. Eine Meldung zu einer Person oder Nachricht enthält bis zu 30 Nachrichten zwischen euch.</dd>
      <dt>Dienstleister</dt>
      <dd>Unsere Hosting-, E-Mail- und Push-Anbieter verarbeiten Daten für uns. Ein Dienst zur Adresssuche erhält die Adressen, die du suchst, ohne deinen Namen. Die Karte zeichnet der Kartenanbieter deines Handys.</dd>
    </dl>
    <h2>Wie lange wir es aufbewahren</h2>
    <dl>
      <dt>Anmeldecodes</dt>
      <dd>15 Minuten gültig und nur als Hash gespeichert.</dd>
      <dt>Sitzungen</dt>
      <dd>90 Tage nach der letzten Nutzung.</dd>
      <dt>Ungenutzte Uploads</dt>
      <dd>Einen Tag.</dd>
      <dt>Nachweise und Bescheide</dt>
      <dd>30 Tage nach der Entscheidung.</dd>
      <dt>Adresssuchen</dt>
      <dd>Sieben Tage, ohne Bezug zu dir.</dd>
      <dt>Missbrauchszähler</dt>
      <dd>Einen Tag, unter einem Hash deines Kontos, deiner E-Mail- oder IP-Adresse.</dd>
      <dt>Meldungen und ihre Kopien</dt>
      <dd>90 Tage nach dem Abschluss, auch wenn das Konto gelöscht wird.</dd>
      <dt>Alles andere</dt>
      <dd>Bis du es oder dein Konto löschst.</dd>
    </dl>
    <h2>Deine Rechte</h2>
    <p>In deinem Profil kannst du deine Angaben berichtigen, deine Daten herunterladen und dein Konto löschen. Die Löschung wirkt sofort: Wem du geschrieben hast, behält die eigenen Nachrichten und sieht ein gelöschtes Konto. Datum und Art von Moderationsentscheidungen behalten wir ohne deinen Namen. War dein Konto gesperrt, behalten wir Hashes deiner E-Mail-Adresse und deiner Hochschuladresse, damit sie nicht erneut verwendet werden können. Ist eine Meldung über dich offen, behalten wir diese Hashes bis zur Entscheidung und nur bei einer Sperre länger. Diese Sperre gilt auch für ein neues Konto mit einer dieser Adressen.</p>
    <p>Für einen Widerspruch oder Fragen zu deinen Daten schreib an %{email}. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.</p>
  fr: |
    <p>%{operator} exploite Semestead et est responsable de tes données. Nous les utilisons pour fournir l'application et la garder sûre. Il n'y a ni publicité ni traceur, et nous ne les vendons pas.</p>
    <h2>Ce que nous conservons</h2>
    <dl>
      <dt>Ton compte</dt>
      <dd>Adresse e-mail, nom, photo, rôles, université, ville, langue et réglages, ainsi qu'une session et un jeton de notification par téléphone. Il n'y a pas de mot de passe.</dd>
      <dt>Statut étudiant</dt>
      <dd>Ton adresse e-mail universitaire ou ta lettre d'admission.</dd>
      <dt>Logements</dt>
      <dd>Tes annonces, avec adresse exacte, photos et justificatif, et tes favoris.</dd>
      <dt>Recherches et sélections</dt>
      <dd>Tes recherches enregistrées et leurs nouveautés, ainsi que les logements et votes d'une sélection. Elle est partagée avec ton match et supprimée à la fin du match.</dd>
      <dt>Colocation</dt>
      <dd>Ton profil, tes swipes et tes matchs.</dd>
      <dt>Discussions</dt>
      <dd>Messages et photos, leur lecture et ta dernière connexion. Pour les visites : les horaires, un lien vidéo et ton fuseau horaire. Les discussions ne sont pas chiffrées de bout en bout.</dd>
      <dt>Sécurité</dt>
      <dd>Les personnes que tu bloques, tes signalements et demandes d'université, et les décisions de modération te concernant.</dd>
    </dl>
    <p>Nous retirons la position et les autres métadonnées de chaque photo. Nous ne conservons pas la position de ton téléphone. La carte nous envoie la zone affichée, même quand tu la centres sur toi.</p>
    <p>Pour repérer les arnaques, nous gardons une empreinte de chaque photo de logement aussi longtemps que la photo, et nous cherchons automatiquement des formulations typiques dans les annonces et les messages. Seule la personne qui reçoit un message voit l'avertissement.</p>
    <h2>Qui les voit</h2>
    <dl>
      <dt>Les autres membres</dt>
      <dd>Ton prénom, ta photo et ton badge, jamais ton adresse e-mail. L'adresse exacte n'apparaît que dans une discussion sur ton logement.</dd>
      <dt>Les étudiants vérifiés</dt>
      <dd>Les champs de ton profil ouverts à tous. Tes matchs voient aussi ceux qui leur sont réservés. Personne ne voit les champs masqués.</dd>
      <dt>La modération</dt>
      <dd>Les annonces et documents que tu soumets, ton nom complet avec une lettre ou une suspension, et une copie de tout contenu signalé. Le signalement d'une personne ou d'un message inclut jusqu'à 30 messages entre vous deux.</dd>
      <dt>Nos prestataires</dt>
      <dd>Nos prestataires d'hébergement, d'e-mail et de notifications traitent des données pour nous. Un service de recherche d'adresses reçoit les adresses que tu cherches, sans ton nom. Le fournisseur de cartes de ton téléphone affiche la carte.</dd>
    </dl>
    <h2>Durée de conservation</h2>
    <dl>
      <dt>Codes de connexion</dt>
      <dd>Valables 15 minutes et conservés uniquement sous forme d'empreinte.</dd>
      <dt>Sessions</dt>
      <dd>90 jours après leur dernière utilisation.</dd>
      <dt>Fichiers inutilisés</dt>
      <dd>Un jour.</dd>
      <dt>Justificatifs et lettres</dt>
      <dd>30 jours après la décision.</dd>
      <dt>Recherches d'adresse</dt>
      <dd>Sept jours, sans lien avec toi.</dd>
      <dt>Compteurs anti-abus</dt>
      <dd>Un jour, sous une empreinte de ton compte, de ton e-mail ou de ton adresse IP.</dd>
      <dt>Signalements et copies</dt>
      <dd>90 jours après leur traitement, même si le compte est supprimé.</dd>
      <dt>Tout le reste</dt>
      <dd>Jusqu'à sa suppression ou celle de ton compte.</dd>
    </dl>
    <h2>Tes droits</h2>
    <p>Dans ton profil, tu peux corriger tes informations, télécharger tes données et supprimer ton compte. La suppression est immédiate : tes contacts gardent leurs propres messages et voient un compte supprimé. Nous gardons la date et le type des décisions de modération, sans ton nom. Si ton compte était suspendu, nous gardons une empreinte de ton adresse e-mail et de ton adresse universitaire pour empêcher leur réutilisation. Si un signalement te concernant est en cours, nous gardons ces empreintes jusqu'à la décision, et au-delà seulement en cas de suspension. Cette suspension vaut aussi pour un nouveau compte avec l'une de ces adresses.</p>
    <p>Pour t'opposer à un usage de tes données ou poser une question, écris à %{email}. Tu peux aussi saisir ton autorité de protection des données.</p>
  es: |
    <p>%{operator} gestiona Semestead y es responsable de tus datos. Los usamos para ofrecer la aplicación y mantenerla segura. No hay publicidad ni rastreadores, y no los vendemos.</p>
    <h2>Qué guardamos</h2>
    <dl>
      <dt>Tu cuenta</dt>
      <dd>Correo, nombre, foto, roles, universidad, ciudad, idioma y ajustes, y una sesión y un token de notificaciones por teléfono. No hay contraseña.</dd>
      <dt>Verificación de estudiante</dt>
      <dd>Tu correo universitario o tu carta de admisión.</dd>
      <dt>Alojamientos</dt>
      <dd>Lo que anuncias, con su dirección exacta, fotos y justificante, y lo que guardas.</dd>
      <dt>Búsquedas y listas compartidas</dt>
      <dd>Tus búsquedas guardadas y sus novedades, y los alojamientos y votos de una lista compartida. La ve tu match y se borra cuando el match termina.</dd>
      <dt>Compañeros de piso</dt>
      <dd>Tu perfil, tus valoraciones y tus matches.</dd>
      <dt>Chats</dt>
      <dd>Mensajes y fotos, si se han leído y tu última conexión. En las visitas: las horas, un enlace de vídeo y tu zona horaria. Los chats no están cifrados de extremo a extremo.</dd>
      <dt>Seguridad</dt>
      <dd>A quién bloqueas, tus denuncias y solicitudes de universidad, y las decisiones de moderación sobre ti.</dd>
    </dl>
    <p>Eliminamos la ubicación y los demás metadatos de cada foto. No guardamos la ubicación de tu teléfono. El mapa nos envía la zona que muestra, también cuando lo centras en ti.</p>
    <p>Para detectar estafas, guardamos una huella de cada foto de un alojamiento mientras exista la foto y buscamos automáticamente frases típicas en los anuncios y los mensajes. Solo quien recibe el mensaje ve el aviso.</p>
    <h2>Quién lo ve</h2>
    <dl>
      <dt>Otros usuarios</dt>
      <dd>Tu nombre de pila, tu foto y tu insignia, nunca tu correo. La dirección exacta solo la ve quien tiene un chat sobre tu alojamiento.</dd>
      <dt>Estudiantes verificados</dt>
      <dd>Los campos de tu perfil abiertos a todos. Tus matches también ven los reservados para ellos. Nadie ve los campos ocultos.</dd>
      <dt>El equipo de moderación</dt>
      <dd>Los anuncios y documentos que envías a revisión, tu nombre completo con una carta o una suspensión, y una copia de todo lo denunciado. La denuncia de una persona o un mensaje incluye hasta 30 mensajes entre los dos.</dd>
      <dt>Proveedores</dt>
      <dd>Nuestros proveedores de alojamiento web, correo y notificaciones tratan datos por nuestra cuenta. Un servicio de búsqueda de direcciones recibe las que buscas, sin tu nombre. El mapa lo dibuja el proveedor de mapas de tu teléfono.</dd>
    </dl>
    <h2>Cuánto tiempo lo guardamos</h2>
    <dl>
      <dt>Códigos de acceso</dt>
      <dd>Válidos 15 minutos y guardados solo como hash.</dd>
      <dt>Sesiones</dt>
      <dd>90 días desde su último uso.</dd>
      <dt>Archivos sin usar</dt>
      <dd>Un día.</dd>
      <dt>Justificantes y cartas</dt>
      <dd>30 días desde la decisión.</dd>
      <dt>Búsquedas de direcciones</dt>
      <dd>Siete días, sin vínculo contigo.</dd>
      <dt>Contadores antiabuso</dt>
      <dd>Un día, bajo un hash de tu cuenta, correo o dirección IP.</dd>
      <dt>Denuncias y sus copias</dt>
      <dd>90 días desde su resolución, aunque se elimine la cuenta.</dd>
      <dt>Todo lo demás</dt>
      <dd>Hasta que lo elimines o elimines tu cuenta.</dd>
    </dl>
    <h2>Tus derechos</h2>
    <p>En tu perfil puedes corregir tus datos, descargarlos y eliminar tu cuenta. La eliminación es inmediata: las personas a las que escribiste conservan sus propios mensajes y ven una cuenta eliminada. Conservamos la fecha y el tipo de las decisiones de moderación, sin tu nombre. Si tu cuenta estaba suspendida, guardamos un hash de tu correo y otro de tu correo universitario para que no puedan volver a usarse. Si hay una denuncia abierta sobre ti, guardamos esos hashes hasta la decisión, y más tiempo solo si acaba en una suspensión. Esa suspensión también se aplica a una cuenta nueva con uno de esos correos.</p>
    <p>Para oponerte a un uso de tus datos o preguntar por ellos, escribe a %{email}. También puedes reclamar ante tu autoridad de protección de datos.</p>
  tr: |
    <p>Semestead'i %{operator} işletir ve verilerinden sorumludur. Verilerini uygulamayı sunmak ve güvenli tutmak için kullanırız. Reklam ve izleyici yoktur, verilerini satmayız.</p>
    <h2>Neleri saklıyoruz</h2>
    <dl>
      <dt>Hesabın</dt>
      <dd>E-posta adresi, ad, fotoğraf, roller, üniversite, şehir, dil ve ayarlar ile her telefon için bir oturum ve bildirim anahtarı. Şifre yoktur.</dd>
      <dt>Öğrenci doğrulaması</dt>
      <dd>Üniversite e-posta adresin veya kabul mektubun.</dd>
      <dt>İlanlar</dt>
      <dd>Açık adresi, fotoğrafları ve belgesiyle ilanların ve kaydettiklerin.</dd>
      <dt>Aramalar ve ortak listeler</dt>
      <dd>Kayıtlı aramaların ve yeni sonuçları ile ortak listedeki ilanlar ve oylar. Liste eşleştiğin kişiyle paylaşılır ve eşleşme bitince silinir.</dd>
      <dt>Ev arkadaşları</dt>
      <dd>Profilin, kaydırmaların ve eşleşmelerin.</dd>
      <dt>Sohbetler</dt>
      <dd>Mesajlar ve fotoğraflar, okunma durumları ve son görülme zamanın. Randevularda: saatler, görüşme bağlantısı ve saat dilimin. Sohbetler uçtan uca şifreli değildir.</dd>
      <dt>Güvenlik</dt>
      <dd>Engellediklerin, şikâyetlerin, üniversite taleplerin ve hakkındaki moderatör kararları.</dd>
    </dl>
    <p>Her fotoğraftan konum etiketlerini ve diğer üst verileri sileriz. Telefonunun konumunu saklamayız. Harita, onu kendi konumuna ortaladığında da gösterdiği alanı bize gönderir.</p>
    <p>Dolandırıcılığı fark etmek için her ilan fotoğrafının parmak izini fotoğraf durduğu sürece saklar, ilanları ve mesajları tipik ifadeler için otomatik olarak tararız. Bir mesajla ilgili uyarıyı yalnızca alıcısı görür.</p>
    <h2>Kimler görüyor</h2>
    <dl>
      <dt>Diğer kullanıcılar</dt>
      <dd>Adını, fotoğrafını ve rozetini görür, e-posta adresini asla görmez. Açık adresi yalnızca ilanın hakkında sohbet ettiğin kişiler görür.</dd>
      <dt>Doğrulanmış öğrenciler</dt>
      <dd>Profilinde herkese açtığın alanları görür. Eşleşmelerin, onlara özel alanları da görür. Gizli alanları kimse görmez.</dd>
      <dt>Moderatörler</dt>
      <dd>İncelemeye gönderdiğin ilan ve belgeleri, mektup veya askıya alma durumunda tam adını ve şikâyet edilen her şeyin kopyasını görür. Bir kişi veya mesaj şikâyeti, aranızdaki en fazla 30 mesajı içerir.</dd>
      <dt>Hizmet sağlayıcılar</dt>
      <dd>Barındırma, e-posta ve bildirim sağlayıcılarımız verileri bizim adımıza işler. Bir adres arama hizmeti, aradığın adresleri adın olmadan alır. Haritayı telefonunun harita sağlayıcısı çizer.</dd>
    </dl>
    <h2>Ne kadar saklıyoruz</h2>
    <dl>
      <dt>Giriş kodları</dt>
      <dd>15 dakika geçerlidir ve yalnızca özet olarak saklanır.</dd>
      <dt>Oturumlar</dt>
      <dd>Son kullanımdan sonra 90 gün.</dd>
      <dt>Kullanılmayan yüklemeler</dt>
      <dd>Bir gün.</dd>
      <dt>Belgeler ve mektuplar</dt>
      <dd>Karardan sonra 30 gün.</dd>
      <dt>Adres aramaları</dt>
      <dd>Seninle ilişkilendirilmeden yedi gün.</dd>
      <dt>Kötüye kullanım sayaçları</dt>
      <dd>Hesabının, e-posta veya IP adresinin özetiyle bir gün.</dd>
      <dt>Şikâyetler ve kopyaları</dt>
      <dd>Hesap silinse bile, sonuçlandıktan sonra 90 gün.</dd>
      <dt>Diğer her şey</dt>
      <dd>Sen onu veya hesabını silene kadar.</dd>
    </dl>
    <h2>Hakların</h2>
    <p>Profilinden bilgilerini düzeltebilir, verilerini indirebilir ve hesabını silebilirsin. Silme hemen gerçekleşir: yazıştığın kişiler kendi mesajlarını saklar ve silinmiş bir hesap görür. Moderatör kararlarının tarihini ve türünü adın olmadan saklarız. Hesabın askıya alınmışsa, yeniden kullanılamamaları için e-posta adresinin ve üniversite adresinin özetlerini saklarız. Hakkında açık bir şikâyet varsa bu özetleri karar verilene kadar, yalnızca askıya alma kararı çıkarsa daha uzun süre saklarız. Bu karar, bu adreslerden biriyle açılan yeni bir hesap için de geçerlidir.</p>
    <p>Verilerinin kullanımına itiraz etmek veya soru sormak için %{email} adresine yaz. Veri koruma kurumuna da şikâyette bulunabilirsin.</p>
