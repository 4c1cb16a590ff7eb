title: {fr: Marqa zitoun, en: Tunisian olive stew}
aliases: [market zitoun, مرقة زيتون]
summary:
  fr: Boulettes à la menthe séchée et olives vertes en sauce tomate, un plat des dîners de ramadan.
  en: Meatballs with dried mint and green olives in tomato sauce, a dish for Ramadan dinners.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [tn-slata-mechouia]
starch: {side: dz-baguette, dish: {fr: Marqa zitoun, en: Tunisian olive stew}, alternatives: [ma-pain-rond]}
art: {vessel: plate, plating: pool, sauce: smooth red, toppings: [olive, meatball], finish: herbs}
ingredients:
  - 400 g minced_beef
  - 200 g green_olives | dénoyautées | pitted
  - 1 onion | haché fin | finely chopped
  - 0.5 bunch parsley | haché | chopped
  - 2 tsp dried_mint
  - 2 tsp tabil
  - 3 tbsp tomato_paste
  - 1 tsp harissa optional
  - 2 tbsp olive_oil
  - 550 ml water
  - 1.5 baguette for_starch
  - 0.5 tsp salt
steps:
  - fr: Blanchissez les olives 5 min et jetez leur eau.
    en: Blanch the olives for 5 min and throw away their water.
  - fr: Pétrissez le bœuf haché avec le persil, la menthe séchée, le tabil, le sel et la moitié de l’oignon. Faites des boulettes à peine plus grosses que les olives.
    en: Knead the minced beef with the parsley, dried mint, tabil, salt and half the onion. Make balls barely bigger than the olives.
  - fr: Faites revenir le reste d’oignon dans l’huile, ajoutez le concentré de tomate, la harissa et l’eau, et cuisez 10 min.
    en: Fry the remaining onion in the oil, add the tomato purée, harissa and water, and cook for 10 min.
  - fr: Laissez-y mijoter boulettes et olives 22 min, jusqu’à ce que la sauce soit nappante.
    en: Simmer the meatballs and olives in it for 22 min, until the sauce coats them.
  - fr: Apportez la baguette en même temps que le plat.
    en: Bring the baguette in with the dish.
    for_starch: true
