title: {fr: Fufu et light soup de chèvre, en: Fufu and goat light soup}
aliases: [aponkye nkrakra, nkrakra]
summary:
  fr: Manioc et plantain pilés, plongés dans un bouillon de chèvre au gingembre, le repas du dimanche ashanti.
  en: Pounded cassava and plantain sunk in a gingery goat broth, the Ashanti Sunday meal.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 120
festive: true
frequency: everyday
occasions: [christmas, easter]
keeps: 3
freezes: true
starch: {side: gh-fufu, dish: {fr: Light soup de chèvre, en: Goat light soup}, alternatives: [gh-banku, gh-omo-tuo, gh-kokonte, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: clear red, toppings: [chop, chilli green]}
ingredients:
  - 800 g goat | en morceaux | in pieces
  - 2 onion
  - 30 g ginger
  - 3 clove garlic
  - 4 tomato
  - 3 african_aubergine
  - 2 scotch_bonnet optional
  - 1.6 l water
  - 800 g cassava for_starch
  - 2 green_plantain for_starch
  - 2 tbsp tomato_paste
  - salt
steps:
  - fr: Étuvez la chèvre 15 min avec du sel, le concentré de tomate et la moitié des oignons, mixés avec le gingembre et l’ail.
    en: Steam the goat in its own juices for 15 min with salt, the tomato purée and half the onions, blended with the ginger and garlic.
  - fr: Ajoutez l’eau et, entiers, les tomates, les aubergines, les piments et les autres oignons. Après 15 min, mixez ces légumes et filtrez-les dans la soupe.
    en: Add the water and the whole tomatoes, aubergines, Scotch bonnets and other onions. After 15 min, blend those vegetables and strain into the soup.
  - fr: Laissez frémir 1 h, jusqu’à ce que la viande soit tendre et l’écume disparue.
    en: Simmer for 1 h, until the meat is tender and the froth has gone.
  - fr: Pendant ce temps, épluchez le manioc et les plantains, retirez le cœur fibreux du manioc et faites bouillir le tout 30 min.
    en: Meanwhile, peel the cassava and plantains, cut the woody core from the cassava and boil both for 30 min.
    for_starch: true
  - fr: Jetez leur eau et pilez-les morceau par morceau 15 min, avec un peu d’eau, en une pâte élastique. Mettez une boule dans chaque bol et versez la soupe autour.
    en: Discard their water and pound them piece by piece for 15 min, with a little water, to an elastic dough. Put a ball in each bowl and pour the soup around it.
    for_starch: true
