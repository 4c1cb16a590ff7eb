couscoussier_seal:
  questions:
    - La vapeur sort du couscoussier
    - Comment utiliser un couscoussier ?
    - How do I use a couscoussier?
  fr: Le liquide ne doit pas toucher le panier. Fermez le joint avec une bande d’aluminium, et comptez le temps dès que la vapeur traverse le grain.
  en: The liquid must not touch the basket. Seal the joint with a strip of foil, and start timing once steam comes through the grain.

calabash_care:
  questions:
    - Nettoyer une calebasse
    - Clean a calabash
    - Clean a wooden spoon
  fr: Lavez vite à l’eau chaude savonneuse, sans trempage, puis séchez à l’air. Remplacez ce qui est fendu ou moisi.
  en: Wash quickly in hot soapy water, without soaking, then air-dry. Replace anything cracked or mouldy.

grinding_stone:
  questions:
    - Nettoyer la pierre à écraser
    - Clean an asanka
    - Clean a grinding stone
  fr: Brossez à l’eau chaude et laissez bien sécher. Neuve, écrasez-y du riz cru, à jeter, jusqu’à ce qu’il reste blanc.
  en: Scrub with hot water and dry well. When it is new, grind and discard raw rice until it stays white.

canari_pot:
  questions:
    - C’est quoi un canari ?
    - Sans canari
    - Remplacer le canari
    - What is a canari?
  fr: "Le canari est une marmite en terre à col étroit. Une cocotte épaisse le remplace : fermez-la bien, gardez un feu doux et secouez-la sans l’ouvrir."
  en: "A canari is a narrow-necked clay pot. A heavy pot does the same job: close it tightly, keep the heat low and shake it without opening."
