title: {fr: Kuku choma, en: Kuku choma}
summary:
  fr: Poulet mariné au citron et grillé au charbon, avec des pommes de terre rôties, pour les sorties du dimanche.
  en: Lemon-marinated chicken grilled over charcoal, with roast potatoes, for Sunday outings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
festive: true
frequency: sometimes
keeps: 2
goes_with: [ke-kachumbari]
advance:
  hours: 4
  fr: Entaillez le poulet et gardez-le au frais, enrobé du jus des citrons, de l’ail, du gingembre, du paprika, du romarin et de sel.
  en: Slash the chicken and chill it, coated in the lemon juice, garlic, ginger, paprika, rosemary and salt.
art: {vessel: board, plating: pile, toppings: [drumstick rust, potato gold, lime yellow]}
ingredients:
  - 1.2 kg chicken | en quartiers | quartered
  - 2 lemon
  - 5 clove garlic | pilé | crushed
  - 25 g ginger | râpé | grated
  - 1 tbsp paprika
  - 2 sprig rosemary
  - 900 g potato | petites | small
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Posez le poulet côté os sur des braises moyennes et laissez-le 20 min sans y toucher.
    en: Set the chicken bone side down over medium coals and leave it alone for 20 min.
  - fr: Pendant ce temps, précuisez les pommes de terre 15 min à l’eau, puis roulez-les dans la moitié de l’huile et du sel.
    en: Meanwhile, parboil the potatoes for 15 min, then roll them in half the oil and some salt.
  - fr: Huilez la peau, retournez le poulet et rangez les pommes de terre autour. Grillez 20 min en tournant souvent.
    en: Oil the skin, flip the chicken and tuck the potatoes around it. Grill for 20 min, turning often.
  - fr: "Piquez la jointure de la cuisse : si le jus est clair, découpez en petits morceaux sur une planche."
    en: Pierce the thigh joint; if the juices run clear, chop into small pieces on a board.
