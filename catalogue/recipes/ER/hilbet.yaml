title: {fr: Hilbet, en: Hilbet}
summary:
  fr: Mousse froide de fèves, de lentilles et de fenugrec autour d’une sauce rouge, le régal du carême.
  en: A cool whip of broad beans, lentils and fenugreek around a red sauce, the treat of Lent.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: sometimes
keeps: 1
starch: {side: et-injera-achetee, dish: {fr: Hilbet, en: Hilbet}, alternatives: [et-injera]}
art: {vessel: basket, plating: beside, base: flatbread, sauce: frothy cream red, toppings: [chilli green]}
ingredients:
  - 100 g dried_broad_beans | décortiquées | skinned and split
  - 50 g red_lentils
  - 2 tsp fenugreek
  - 900 ml water
  - 1 onion | haché | chopped
  - 3 tbsp vegetable_oil
  - 2 tomato | hachées | chopped
  - 1.5 tbsp berbere
  - 1 clove garlic | pilé | crushed
  - 6 injera for_starch
  - salt
steps:
  - fr: Broyez les fèves, les lentilles corail et le fenugrec en poudre très fine, au moulin à épices, et tamisez.
    en: Grind the broad beans, red lentils and fenugreek to a very fine powder in a spice mill and sift.
  - fr: Fouettez dans l’eau salée, faites bouillir 10 min en remuant, puis cuisez 20 min à feu doux. Laissez refroidir 1 h au réfrigérateur.
    en: Whisk into the salted water, boil for 10 min, stirring, then cook over low heat for 20 min. Chill for 1 h in the fridge.
  - fr: Pendant ce temps, faites mijoter l’oignon, l’huile, les tomates et le berbéré 20 min, en sauce épaisse.
    en: Meanwhile, simmer the onion, oil, tomatoes and berbere for 20 min, to a thick sauce.
  - fr: Battez la purée froide avec l’ail 6 min au fouet électrique, jusqu’à ce qu’elle blanchisse et mousse.
    en: Beat the cold purée with the garlic for 6 min with an electric whisk, until pale and fluffy.
  - fr: Dressez-la en couronne, la sauce au milieu.
    en: Spoon it in a ring, with the sauce in the middle.
  - fr: Servez avec les injeras.
    en: Serve with the injera.
    for_starch: true
