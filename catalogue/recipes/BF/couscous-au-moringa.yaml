title: {fr: Couscous de maïs au moringa, en: Maize couscous with moringa}
summary:
  fr: Semoule et feuilles de l’« arbre du paradis » cuites dans la même vapeur, un déjeuner de cour familiale.
  en: Grits and leaves of the “tree of paradise” cooked in the same steam, a family courtyard lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 2
art: {vessel: calabash, plating: crown, base: couscous yellow, toppings: [leaves, onion, tomato]}
ingredients:
  - 320 g maize_grits | fine | fine
  - 250 g moringa_leaves
  - 450 ml water
  - 2 onion | émincés | sliced
  - 2 tomato | en dés | diced
  - 1 green_chilli optional | haché | chopped
  - 4 tbsp vegetable_oil
  - salt
steps:
  - fr: Humectez la semoule de maïs avec la moitié de l’eau, laissez-la 10 min, puis cuisez-la 20 min à la vapeur.
    en: Dampen the maize grits with half the water, leave for 10 min, then steam for 20 min.
  - fr: Pendant ce temps, détachez les feuilles de moringa de leurs tiges, trop dures pour être mangées.
    en: Meanwhile, strip the moringa leaves from their stalks, which are too tough to eat.
  - fr: Défaites la semoule avec le reste d’eau salée, mêlez-y les feuilles et remettez 25 min à la vapeur.
    en: Break up the grits with the remaining water, salted, mix in the leaves and steam for 25 min more.
  - fr: Faites frire oignons, tomates et piment 6 min dans l’huile et retournez le couscous dedans.
    en: Fry the onions, tomatoes and chilli in the oil for 6 min and turn the grain through them.
