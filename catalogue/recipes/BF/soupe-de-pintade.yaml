title: {fr: Soupe de pintade au soumbala, en: Guinea fowl soup with soumbala}
summary:
  fr: Bouillon corsé de pintade, préparé pour honorer un hôte ou fêter la fin de l’année.
  en: A full-bodied guinea fowl broth, made to honour a guest or see out the year.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: rare
occasions: [christmas]
keeps: 3
freezes: true
starch: {side: sn-pain, dish: {fr: Soupe de pintade au soumbala, en: Guinea fowl soup with soumbala}, alternatives: [ci-riz-blanc, bf-to-de-mais]}
art: {vessel: bowl, plating: pool, sauce: clear brown, toppings: [drumstick, chilli, bread_slice]}
ingredients:
  - 1.1 kg guinea_fowl | en morceaux | in pieces
  - 3 tbsp soumbala
  - 2 onion | hachés | chopped
  - 3 tomato | hachées | chopped
  - 3 clove garlic
  - 1 celery | branche | stick
  - 1 scotch_bonnet optional
  - 1.3 l water
  - 1 baguette for_starch
  - salt
steps:
  - fr: Passez la pintade 8 min sous le gril très chaud, pour lui donner un goût de feu.
    en: Put the guinea fowl under a very hot grill for 8 min, to give it a taste of the fire.
  - fr: Mettez-la en marmite avec l’eau, les oignons, les tomates, le céleri et du sel. Cuisez 45 min à couvert.
    en: Move it to a pot with the water, onions, tomatoes, celery and salt. Cook, covered, for 45 min.
  - fr: Ajoutez le soumbala pilé avec l’ail, et le piment entier. Laissez réduire 20 min, jusqu’à ce que la chair se détache.
    en: Add the locust beans pounded with the garlic, and the whole Scotch bonnet. Reduce for 20 min, until the meat comes away.
  - fr: Servez avec beaucoup de bouillon.
    en: Serve with plenty of broth.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
