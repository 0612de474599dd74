_version: 2
policies.terms.label:
  en: "Terms"
  de: "Bedingungen"
  fr: "Conditions"
  es: "Condiciones"
  tr: "Koşullar"
policies.terms.title:
  en: "Terms of use"
  de: "Nutzungs&shy;bedingungen"
  fr: "Conditions d'utilisation"
  es: "Condiciones de uso"
  tr: "Kullanım koşulları"
policies.terms.body:
  en: |
    <p>%{operator} provides Semestead free of charge, so that students can find a place and a roommate. By using it you agree to these terms.</p>
    <h2>The rules</h2>
    <dl>
      <dt>Be yourself</dt>
      <dd>Use your real name and your own photos, documents and email address. You must be at least 16.</dd>
      <dt>List real places</dt>
      <dd>Offer only places that you may rent out, at their real price, and mark them rented when they are gone.</dd>
      <dt>Be fair</dt>
      <dd>No scams, spam, threats, harassment, discrimination, or sexual or illegal content. Never ask for money before a viewing and a contract.</dd>
      <dt>Respect privacy</dt>
      <dd>Don't collect or pass on other people's details.</dd>
    </dl>
    <h2>What we do</h2>
    <p>Semestead introduces people. We are not a party to any rental, and we handle no payments. The verified badge means that a moderator reviewed the listing. It is not a guarantee, so see a place before you pay.</p>
    <h2>Your content</h2>
    <p>What you post stays yours. You allow us to store it and show it in Semestead as your settings say, until you delete it.</p>
    <h2>Moderation</h2>
    <p>People review every listing and report. We may reject or remove content, or suspend an account, that breaks these terms or the law. We tell you the reason, and you can appeal to %{email}.</p>
    <h2>Leaving</h2>
    <p>You can delete your account in the app at any time. We can't promise that Semestead is always available. Nothing here limits your legal rights as a consumer.</p>
  de: |
    <p>%{operator} bietet Semestead kostenlos an, damit Studierende ein Zimmer und eine WG finden. Mit der Nutzung stimmst du diesen Bedingungen zu.</p>
    <h2>Die Regeln</h2>
    <dl>
      <dt>Sei du selbst</dt>
      <dd>Nutze deinen echten Namen und deine eigenen Fotos, Dokumente und deine eigene E-Mail-Adresse. Du musst mindestens 16 sein.</dd>
      <dt>Inseriere echte Zimmer</dt>
      <dd>Biete nur an, was du vermieten darfst, zum echten Preis, und markiere es als vermietet, sobald es vergeben ist.</dd>
      <dt>Sei fair</dt>
      <dd>Kein Betrug, Spam, keine Drohungen, Belästigung, Diskriminierung und keine sexuellen oder rechtswidrigen Inhalte. Verlange nie Geld vor Besichtigung und Vertrag.</dd>
      <dt>Achte die Privatsphäre</dt>
      <dd>Sammle keine Daten anderer und gib sie nicht weiter.</dd>
    </dl>
    <h2>Was wir tun</h2>
    <p>Semestead bringt Menschen zusammen. Wir sind keine Partei eines Mietvertrags und wickeln keine Zahlungen ab. Das Abzeichen bedeutet, dass unser Team das Inserat geprüft hat. Es ist keine Garantie, also besichtige, bevor du zahlst.</p>
    <h2>Deine Inhalte</h2>
    <p>Was du einstellst, gehört weiter dir. Du erlaubst uns, es zu speichern und gemäß deinen Einstellungen in Semestead zu zeigen, bis du es löschst.</p>
    <h2>Moderation</h2>
    <p>Menschen prüfen jedes Inserat und jede Meldung. Bei Verstößen gegen diese Bedingungen oder das Gesetz können wir Inhalte ablehnen oder entfernen und Konten sperren. Wir nennen dir den Grund, und du kannst unter %{email} widersprechen.</p>
    <h2>Kündigung</h2>
    <p>Du kannst dein Konto jederzeit in der App löschen. Wir können nicht versprechen, dass Semestead immer erreichbar ist. Deine gesetzlichen Verbraucherrechte bleiben unberührt.</p>
  fr: |
    <p>%{operator} propose Semestead gratuitement pour aider les étudiants à trouver un logement et une colocation. En l'utilisant, tu acceptes ces conditions.</p>
    <h2>Les règles</h2>
    <dl>
      <dt>Sois toi-même</dt>
      <dd>Utilise ton vrai nom et tes propres photos, documents et adresse e-mail. Tu dois avoir au moins 16 ans.</dd>
      <dt>Publie de vrais logements</dt>
      <dd>Ne propose que ce que tu as le droit de louer, au vrai prix, et indique quand c'est loué.</dd>
      <dt>Sois correct</dt>
      <dd>Pas d'arnaque, de spam, de menace, de harcèlement, de discrimination ni de contenu sexuel ou illégal. Ne demande jamais d'argent avant une visite et un contrat.</dd>
      <dt>Respecte la vie privée</dt>
      <dd>Ne collecte pas et ne transmets pas les informations des autres.</dd>
    </dl>
    <h2>Notre rôle</h2>
    <p>Semestead met des personnes en relation. Nous ne sommes partie à aucune location et ne gérons aucun paiement. Le badge signifie que la modération a examiné l'annonce. Ce n'est pas une garantie : visite avant de payer.</p>
    <h2>Tes contenus</h2>
    <p>Ce que tu publies reste à toi. Tu nous autorises à le conserver et à l'afficher dans Semestead selon tes réglages, jusqu'à sa suppression.</p>
    <h2>Modération</h2>
    <p>Des personnes examinent chaque annonce et chaque signalement. Nous pouvons refuser ou retirer un contenu, ou suspendre un compte, contraire à ces conditions ou à la loi. Nous t'en donnons la raison, et tu peux contester à %{email}.</p>
    <h2>Partir</h2>
    <p>Tu peux supprimer ton compte dans l'application à tout moment. Nous ne pouvons pas promettre que Semestead soit toujours disponible. Rien ici ne limite tes droits de consommateur.</p>
  es: |
    <p>%{operator} ofrece Semestead gratis para que los estudiantes encuentren alojamiento y compañeros de piso. Al usarlo aceptas estas condiciones.</p>
    <h2>Las normas</h2>
    <dl>
      <dt>Sé tú</dt>
      <dd>Usa tu nombre real y tus propias fotos, documentos y correo. Debes tener al menos 16 años.</dd>
      <dt>Anuncia sitios reales</dt>
      <dd>Ofrece solo lo que puedas alquilar, a su precio real, y márcalo como alquilado cuando lo esté.</dd>
      <dt>Juega limpio</dt>
      <dd>Nada de estafas, spam, amenazas, acoso, discriminación ni contenido sexual o ilegal. Nunca pidas dinero antes de una visita y un contrato.</dd>
      <dt>Respeta la privacidad</dt>
      <dd>No recopiles ni compartas datos de otras personas.</dd>
    </dl>
    <h2>Qué hacemos</h2>
    <p>Semestead pone en contacto a personas. No somos parte de ningún alquiler ni gestionamos pagos. La insignia significa que el equipo de moderación revisó el anuncio. No es una garantía: visita antes de pagar.</p>
    <h2>Tu contenido</h2>
    <p>Lo que publicas sigue siendo tuyo. Nos permites guardarlo y mostrarlo en Semestead según tus ajustes, hasta que lo elimines.</p>
    <h2>Moderación</h2>
    <p>Cada anuncio y cada denuncia los revisa una persona. Podemos rechazar o eliminar contenido, o suspender una cuenta, si incumple estas condiciones o la ley. Te decimos el motivo y puedes recurrir en %{email}.</p>
    <h2>Darse de baja</h2>
    <p>Puedes eliminar tu cuenta en la aplicación cuando quieras. No podemos prometer que Semestead esté siempre disponible. Nada de esto limita tus derechos como consumidor.</p>
  tr: |
    <p>%{operator}, öğrenciler ev ve ev arkadaşı bulabilsin diye Semestead'i ücretsiz sunar. Kullanarak bu koşulları kabul etmiş olursun.</p>
    <h2>Kurallar</h2>
    <dl>
      <dt>Kendin ol</dt>
      <dd>Gerçek adını ve kendi fotoğraflarını, belgelerini ve e-posta adresini kullan. En az 16 yaşında olmalısın.</dd>
      <dt>Gerçek ilan ver</dt>
      <dd>Yalnızca kiraya verme hakkın olan yerleri gerçek fiyatıyla sun ve tutulduğunda kiralandı olarak işaretle.</dd>
      <dt>Dürüst ol</dt>
      <dd>Dolandırıcılık, spam, tehdit, taciz, ayrımcılık, cinsel veya yasa dışı içerik yasaktır. Evi göstermeden ve sözleşme yapmadan asla para isteme.</dd>
      <dt>Gizliliğe saygı göster</dt>
      <dd>Başkalarının bilgilerini toplama ve paylaşma.</dd>
    </dl>
    <h2>Biz ne yapıyoruz</h2>
    <p>Semestead insanları buluşturur. Hiçbir kira sözleşmesinin tarafı değiliz ve ödeme almayız. Rozet, ilanı bir moderatörün incelediğini gösterir. Garanti değildir; ödemeden önce evi gör.</p>
    <h2>İçeriğin</h2>
    <p>Paylaştıkların senin kalır. Sen silene kadar bunları saklamamıza ve ayarlarına göre Semestead'de göstermemize izin verirsin.</p>
    <h2>Moderasyon</h2>
    <p>Her ilanı ve şikâyeti insanlar inceler. Bu koşullara veya yasaya aykırı içeriği reddedebilir, kaldırabilir ya da hesabı askıya alabiliriz. Nedenini bildiririz; %{email} adresinden itiraz edebilirsin.</p>
    <h2>Ayrılmak</h2>
    <p>Hesabını uygulamadan istediğin zaman silebilirsin. Semestead'in her an erişilebilir olacağına söz veremeyiz. Buradaki hiçbir şey yasal tüketici haklarını sınırlamaz.</p>
