title: {fr: Romazava au poisson, en: Fish romazava}
aliases: [bouillon de brèdes mafane]
summary:
  fr: Bouillon de brèdes mafane au poisson frit et au citron, venu de Madagascar et très cuisiné dans l’archipel.
  en: A broth of tingling paracress with fried fish and lime, which came from Madagascar and is much cooked in the islands.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
goes_with: [km-poutou]
starch: {side: tz-wali-mweupe, dish: {fr: Romazava au poisson, en: Fish romazava}, alternatives: [tz-wali-wa-nazi]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green, toppings: [fish_steak, leaves]}
ingredients:
  - 2 bunch paracress
  - 450 g fresh_tuna | en morceaux | in pieces
  - 1 onion | émincé | sliced
  - 3 tomato | en quartiers | quartered
  - 2 clove garlic | pilé | pounded
  - 2 tbsp vegetable_oil
  - 800 ml water
  - 1 lime
  - 320 g rice for_starch
  - salt
steps:
  - fr: Gardez les feuilles et les boutons jaunes des brèdes mafana et lavez-les. Frottez le thon d’ail et de sel, dorez-le 6 min dans l’huile et retirez-le.
    en: Keep the leaves and yellow buds of the paracress and wash them. Rub the tuna with the garlic and salt, brown it in the oil for 6 min and remove it.
  - fr: Mettez à sa place l’oignon, les tomates, les brèdes et l’eau, et faites bouillir 15 min.
    en: Put the onion, tomatoes, paracress and water in its place, and boil for 15 min.
  - fr: Pendant ce temps, cuisez le riz 18 min à feu doux dans une casserole fermée, sous un doigt d’eau salée.
    en: Meanwhile, cook the rice gently for 18 min in a closed pan, under a finger of salted water.
    for_starch: true
  - fr: Rendez le poisson au bouillon pour 6 min, salez et pressez-y le citron vert.
    en: Return the fish to the broth and simmer for 6 min, season and squeeze in the lime.
  - fr: Arrosez-en le riz.
    en: Spoon over the rice.
    for_starch: true
