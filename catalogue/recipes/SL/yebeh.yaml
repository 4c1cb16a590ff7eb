title: {fr: Yebeh, en: Yebeh}
aliases: [ebeh, yebe]
summary:
  fr: Potée de tubercules mêlés à l’huile rouge et au citron vert, pour les mois où le riz manque.
  en: A pottage of mixed roots with red oil and lime, for the months when rice is short.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 2
art: {vessel: pot, plating: pool, sauce: chunky gold red, toppings: [cassava, plantain, smoked_fish, lime]}
ingredients:
  - 500 g cassava
  - 400 g sweet_potato
  - 1 ripe_plantain
  - 180 g smoked_fish | sans arêtes | boned
  - 2 onion | hachés | chopped
  - 1 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 1 lime
  - 800 ml water
  - salt
steps:
  - fr: Pelez le manioc, retirez son cœur, coupez-le en cubes et faites-le bouillir 20 min dans une eau que vous jetterez.
    en: Peel, core and cube the cassava and boil for 20 min in water that you then throw away.
  - fr: Remettez-le sur le feu avec l’eau mesurée, les patates douces et le plantain pelés et coupés, les oignons et le piment.
    en: Return it to the heat with the measured water, the peeled, chopped sweet potatoes and plantain, the onions and Scotch bonnet.
  - fr: Ajoutez le poisson fumé, l’huile de palme et du sel et cuisez 28 min, jusqu’à ce que le bouillon devienne une purée légère.
    en: Add the smoked fish, palm oil and salt and cook for 28 min, until the broth becomes a thin mash.
  - fr: Relevez de jus de citron vert dans les bols.
    en: Sharpen with lime juice in the bowls.
