_version: 2
policies.support.label:
  en: "Help"
  de: "Hilfe"
  fr: "Aide"
  es: "Ayuda"
  tr: "Yardım"
policies.support.title:
  en: "Help and safety"
  de: "Hilfe und Sicherheit"
  fr: "Aide et sécurité"
  es: "Ayuda y seguridad"
  tr: "Yardım ve güvenlik"
policies.support.body:
  en: |
    <p>Write to %{email} from the address you sign in with. If you are in danger, call your local emergency number first.</p>
    <h2>Staying safe</h2>
    <dl>
      <dt>See it before you pay</dt>
      <dd>Never send money before a viewing and a signed contract. Gift cards, wire services and keys by post are signs of a scam.</dd>
      <dt>Report it</dt>
      <dd>Open the menu on a place, a profile or a chat, or hold a message, and choose Report. The other person isn't told who reported them.</dd>
      <dt>Block someone</dt>
      <dd>You disappear from each other's search and roommates, and they can't message you. You can undo it under Profile &amp; privacy.</dd>
    </dl>
    <h2>Common questions</h2>
    <dl>
      <dt>My code didn't arrive</dt>
      <dd>Check your spam folder. Only the newest code works, for 15 minutes.</dd>
      <dt>My university is missing</dt>
      <dd>Choose “My university is missing” in the university search. You can look for places in your city meanwhile.</dd>
      <dt>My place isn't in search</dt>
      <dd>A moderator reviews each new place, and each change of its address or photos, first.</dd>
      <dt>My account is suspended</dt>
      <dd>The app shows the reason. Write to us if you think it is a mistake, before you delete the account.</dd>
      <dt>I want my data, or to leave</dt>
      <dd>Both are at the end of Profile &amp; privacy. Without the app, write to us.</dd>
    </dl>
  de: |
    <p>Schreib an %{email}, von der Adresse, mit der du dich anmeldest. Wenn du in Gefahr bist, ruf zuerst den Notruf an.</p>
    <h2>Sicher bleiben</h2>
    <dl>
      <dt>Erst besichtigen, dann zahlen</dt>
      <dd>Überweise nie Geld vor einer Besichtigung und einem unterschriebenen Vertrag. Gutscheinkarten, Bargeldtransfers und Schlüssel per Post deuten auf Betrug hin.</dd>
      <dt>Melden</dt>
      <dd>Öffne das Menü eines Inserats, Profils oder Chats oder halte eine Nachricht gedrückt, um sie zu melden. Die andere Person erfährt nicht, wer sie gemeldet hat.</dd>
      <dt>Blockieren</dt>
      <dd>Ihr seht euch nicht mehr in der Suche und der WG-Suche, und die Person kann dir nicht schreiben. In deinem Profil kannst du das rückgängig machen.</dd>
    </dl>
    <h2>Häufige Fragen</h2>
    <dl>
      <dt>Mein Code kommt nicht an</dt>
      <dd>Sieh im Spam-Ordner nach. Nur der neueste Code gilt, für 15 Minuten.</dd>
      <dt>Meine Hochschule fehlt</dt>
      <dd>Schlag sie in der Hochschulsuche vor. Bis dahin kannst du in deiner Stadt suchen.</dd>
      <dt>Mein Inserat ist nicht in der Suche</dt>
      <dd>Wir prüfen zuerst jedes neue Inserat und jede Änderung der Adresse oder der Fotos.</dd>
      <dt>Mein Konto ist gesperrt</dt>
      <dd>Die App zeigt den Grund. Schreib uns, wenn du das für einen Fehler hältst, bevor du das Konto löschst.</dd>
      <dt>Ich möchte meine Daten oder mein Konto löschen</dt>
      <dd>Beides findest du am Ende deines Profils. Ohne die App schreib uns.</dd>
    </dl>
  fr: |
    <p>Écris à %{email} depuis l'adresse de ton compte. Si tu es en danger, appelle d'abord le numéro d'urgence local.</p>
    <h2>Rester en sécurité</h2>
    <dl>
      <dt>Visite avant de payer</dt>
      <dd>N'envoie jamais d'argent avant une visite et un contrat signé. Cartes cadeaux, mandats et clés par la poste sont des signes d'arnaque.</dd>
      <dt>Signale</dt>
      <dd>Ouvre le menu d'une annonce, d'un profil ou d'une discussion, ou appuie longuement sur un message, pour le signaler. L'autre personne ne sait pas qui l'a signalée.</dd>
      <dt>Bloque quelqu'un</dt>
      <dd>Vous ne vous voyez plus dans la recherche ni en colocation, et cette personne ne peut plus t'écrire. Tu peux annuler dans ton profil.</dd>
    </dl>
    <h2>Questions fréquentes</h2>
    <dl>
      <dt>Je n'ai pas reçu mon code</dt>
      <dd>Regarde dans tes spams. Seul le dernier code fonctionne, pendant 15 minutes.</dd>
      <dt>Mon université manque</dt>
      <dd>Demande-la depuis la recherche d'université. En attendant, tu peux chercher dans ta ville.</dd>
      <dt>Mon annonce n'apparaît pas</dt>
      <dd>Nous examinons d'abord chaque nouvelle annonce et chaque changement d'adresse ou de photos.</dd>
      <dt>Mon compte est suspendu</dt>
      <dd>L'application en indique la raison. Écris-nous si tu penses à une erreur, avant de supprimer le compte.</dd>
      <dt>Je veux mes données, ou partir</dt>
      <dd>Les deux se trouvent en bas de ton profil. Sans l'application, écris-nous.</dd>
    </dl>
  es: |
    <p>Escribe a %{email} desde la dirección con la que inicias sesión. Si estás en peligro, llama primero al número de emergencias.</p>
    <h2>Tu seguridad</h2>
    <dl>
      <dt>Visita antes de pagar</dt>
      <dd>Nunca envíes dinero antes de una visita y un contrato firmado. Las tarjetas regalo, los giros y las llaves por correo son señales de estafa.</dd>
      <dt>Denuncia</dt>
      <dd>Abre el menú de un anuncio, un perfil o un chat, o mantén pulsado un mensaje, para denunciarlo. La otra persona no sabe quién la ha denunciado.</dd>
      <dt>Bloquea a alguien</dt>
      <dd>Dejáis de veros en la búsqueda y entre los compañeros de piso, y no podrá escribirte. Puedes deshacerlo en tu perfil.</dd>
    </dl>
    <h2>Preguntas frecuentes</h2>
    <dl>
      <dt>No me llega el código</dt>
      <dd>Mira en la carpeta de spam. Solo sirve el último código, durante 15 minutos.</dd>
      <dt>Falta mi universidad</dt>
      <dd>Solicítala en el buscador de universidades. Mientras tanto puedes buscar en tu ciudad.</dd>
      <dt>Mi anuncio no aparece</dt>
      <dd>Antes revisamos cada anuncio nuevo y cada cambio de dirección o de fotos.</dd>
      <dt>Mi cuenta está suspendida</dt>
      <dd>La aplicación muestra el motivo. Escríbenos si crees que es un error, antes de eliminar la cuenta.</dd>
      <dt>Quiero mis datos o darme de baja</dt>
      <dd>Ambas opciones están al final de tu perfil. Sin la aplicación, escríbenos.</dd>
    </dl>
  tr: |
    <p>Giriş yaptığın adresten %{email} adresine yaz. Tehlikedeysen önce acil durum numarasını ara.</p>
    <h2>Güvende kal</h2>
    <dl>
      <dt>Ödemeden önce gör</dt>
      <dd>Evi görmeden ve sözleşme imzalamadan asla para gönderme. Hediye kartı, para transferi hizmetleri ve postayla anahtar dolandırıcılık işaretidir.</dd>
      <dt>Şikâyet et</dt>
      <dd>Bir ilanın, profilin veya sohbetin menüsünü aç ya da mesaja basılı tutup şikâyet et. Karşı taraf kimin şikâyet ettiğini öğrenmez.</dd>
      <dt>Engelle</dt>
      <dd>Aramada ve ev arkadaşlarında birbirinizi görmezsiniz, o kişi sana yazamaz. Profilinden geri alabilirsin.</dd>
    </dl>
    <h2>Sık sorulanlar</h2>
    <dl>
      <dt>Kodum gelmedi</dt>
      <dd>Spam klasörüne bak. Yalnızca en yeni kod, 15 dakika geçerlidir.</dd>
      <dt>Üniversitem yok</dt>
      <dd>Üniversite aramasından eklenmesini iste. Bu sırada şehrinde ev arayabilirsin.</dd>
      <dt>İlanım aramada çıkmıyor</dt>
      <dd>Her yeni ilanı ve her adres ya da fotoğraf değişikliğini önce bir moderatör inceler.</dd>
      <dt>Hesabım askıya alındı</dt>
      <dd>Nedeni uygulamada yazar. Hata olduğunu düşünüyorsan hesabı silmeden önce bize yaz.</dd>
      <dt>Verilerimi almak veya ayrılmak istiyorum</dt>
      <dd>İkisi de profilinin sonunda. Uygulama olmadan bize yazabilirsin.</dd>
    </dl>
