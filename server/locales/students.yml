_version: 2
student_code.subject:
  en: "%{code} is your Semestead student code"
  de: "%{code} ist dein Semestead-Code zur Verifizierung"
  fr: "%{code} est ton code étudiant Semestead"
  es: "%{code} es tu código de estudiante de Semestead"
  tr: "Semestead öğrenci kodun: %{code}"
student_code.body:
  en: |
    Enter this code in Semestead to confirm that you are a student:

    %{code}

    It works once, for %{minutes} minutes. Don't share it: whoever has it can pass as a student of your university.

    If you didn't ask for a code, you can ignore this email.
  de: |
    Gib diesen Code in Semestead ein, um zu bestätigen, dass du studierst:

    %{code}

    Er gilt einmal und für %{minutes} Minuten. Gib ihn nicht weiter: Wer ihn hat, kann sich als Mitglied deiner Hochschule ausgeben.

    Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.
  fr: |
    Saisis ce code dans Semestead pour confirmer ton statut étudiant :

    %{code}

    Il est valable une seule fois, pendant %{minutes} minutes. Ne le partage pas : il permet de se faire passer pour un membre de ton université.

    Si tu n'as pas demandé de code, tu peux ignorer cet e-mail.
  es: |
    Introduce este código en Semestead para confirmar que eres estudiante:

    %{code}

    Sirve una sola vez, durante %{minutes} minutos. No lo compartas: quien lo tenga puede hacerse pasar por estudiante de tu universidad.

    Si no has pedido un código, puedes ignorar este correo.
  tr: |
    Öğrenci olduğunu doğrulamak için bu kodu Semestead'e gir:

    %{code}

    Kod tek kullanımlıktır ve %{minutes} dakika geçerlidir. Kimseyle paylaşma: kodu alan kişi üniversitenin öğrencisi gibi görünebilir.

    Kod istemediysen bu e-postayı yok sayabilirsin.
notifications.student_approved.title:
  en: "You're a verified student"
  de: "Dein Studium ist verifiziert"
  fr: "Ton statut étudiant est vérifié"
  es: "Hemos verificado que eres estudiante"
  tr: "Öğrenciliğin doğrulandı"
notifications.student_approved.body:
  en: "We checked your admission letter. You can now look for roommates."
  de: "Wir haben deinen Zulassungsbescheid geprüft. Du kannst jetzt nach Leuten für eine WG suchen."
  fr: "Nous avons vérifié ta lettre d'admission. Tu peux maintenant chercher des colocs."
  es: "Hemos revisado tu carta de admisión. Ya puedes buscar con quién compartir piso."
  tr: "Kabul mektubunu inceledik. Artık ev arkadaşı arayabilirsin."
notifications.student_rejected.title:
  en: "We need another document"
  de: "Wir brauchen ein anderes Dokument"
  fr: "Il nous faut un autre document"
  es: "Necesitamos otro documento"
  tr: "Başka bir belgeye ihtiyacımız var"
notifications.student_rejected.body:
  en: "We couldn't accept your admission letter: %{reason}\n\nSend another one in Semestead, or use your university email."
  de: "Wir konnten deinen Zulassungsbescheid nicht annehmen: %{reason}\n\nSchicke in Semestead einen anderen oder nutze deine Hochschul-E-Mail."
  fr: "Nous n'avons pas pu accepter ta lettre d'admission : %{reason}\n\nEnvoies-en une autre dans Semestead ou utilise ton e-mail universitaire."
  es: "No hemos podido aceptar tu carta de admisión: %{reason}\n\nEnvía otra en Semestead o usa tu correo universitario."
  tr: "Kabul mektubunu onaylayamadık: %{reason}\n\nSemestead'den başka bir belge gönder ya da üniversite e-postanı kullan."
