title: {fr: Romazava, en: Romazava}
aliases: [roumazave]
summary:
  fr: Bouillon clair de zébu aux brèdes mafana, qui picotent la langue, le plat national des déjeuners en famille.
  en: A clear zebu broth with tongue-tingling paracress, the national dish of family lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 135
festive: true
frequency: everyday
keeps: 3
freezes: true
goes_with: [mg-lasary-voatabia, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Romazava, en: Romazava}, alternatives: [mg-vary-mena]}
art: {vessel: clay, plating: beside, base: rice, sauce: clear khaki, toppings: [meat, leaves]}
ingredients:
  - 600 g beef | jarret, en morceaux | shin, in pieces
  - 200 g paracress | avec les fleurs | with the flowers
  - 250 g pak_choi
  - 2 tomato
  - 1 onion
  - 3 clove garlic
  - 25 g ginger
  - 1 tbsp vegetable_oil
  - 1.3 l water | pour le bouillon | for the broth
  - 380 g rice for_starch
  - salt
steps:
  - fr: Faites dorer le bœuf 8 min dans l’huile, puis ajoutez l’oignon, les tomates, l’ail et le gingembre hachés, et laissez cuire 5 min.
    en: Brown the beef in the oil for 8 min, then add the chopped onion, tomatoes, garlic and ginger, and cook for 5 min.
  - fr: Versez l’eau, salez, écumez et laissez frémir 1 h 40 à couvert.
    en: Pour in the water, season, skim and simmer covered for 1 h 40.
  - fr: Pendant ce temps, cuisez le riz sans sel, à la malgache, 20 min dans une fois et demie son volume d’eau.
    en: Meanwhile, cook the rice unsalted, the Malagasy way, for 20 min in one and a half times its volume of water.
    for_starch: true
  - fr: Ajoutez au bouillon le pak-choï coupé et les brèdes mafana effeuillées, fleurs comprises. Cuisez 12 min et servez avec beaucoup de bouillon.
    en: Add the cut pak choi and the picked paracress, flowers included, to the broth. Cook for 12 min and serve with plenty of broth.
