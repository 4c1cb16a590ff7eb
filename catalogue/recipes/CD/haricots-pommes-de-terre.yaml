title: {fr: Haricots et pommes de terre du Kivu, en: Kivu beans and potatoes}
aliases: [maharagi na birayi]
summary:
  fr: Haricots rouges et pommes de terre des collines dans une même marmite, le repas quotidien de Goma.
  en: Red beans and hill potatoes in one pot, the daily meal in Goma.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: regional
keeps: 3
advance:
  hours: 8
  fr: Mettez les haricots rouges à tremper le soir pour le lendemain.
  en: Put the kidney beans to soak in the evening for the next day.
art: {vessel: pot, plating: pool, sauce: beans brown, toppings: [potato]}
ingredients:
  - 280 g kidney_beans
  - 800 g potato
  - 1 leek
  - 1 onion
  - 3 tomato
  - 4 tbsp vegetable_oil
  - salt
steps:
  - fr: Jetez l’eau de trempage, recouvrez les haricots d’eau propre et faites-les bouillir 10 min à gros bouillons, puis 55 min à feu doux.
    en: Tip away the soaking water, cover the beans with clean water and boil hard for 10 min, then gently for 55 min.
  - fr: Posez dessus les pommes de terre épluchées et coupées en deux, salez, complétez l’eau à hauteur et cuisez 22 min.
    en: Set the peeled, halved potatoes on top, season, top up with water to cover and cook for 22 min.
  - fr: Pendant ce temps, faites fondre le poireau, l’oignon et les tomates émincés 10 min dans l’huile.
    en: Meanwhile, cook the sliced leek, onion and tomatoes down in the oil for 10 min.
  - fr: Renversez la poêle dans la marmite et laissez lier 8 min, en secouant pour ne pas briser les pommes de terre.
    en: Upend the pan into the pot and let it thicken for 8 min, shaking so as not to break the potatoes.
