title: {fr: Gari foto, en: Gari foto}
aliases: [gari fortor, gari jollof]
summary:
  fr: Gari humecté, mêlé à une sauce tomate aux œufs, le dîner express venu du pays ewe.
  en: Moistened gari folded into a tomato and egg stew, the instant dinner from Ewe country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
goes_with: [gh-shito, ng-dodo]
art: {vessel: plate, plating: crown, base: couscous orange, toppings: [egg, pepper green, tomato]}
ingredients:
  - 280 g gari
  - 200 ml water
  - 5 egg
  - 4 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 1 green_pepper | en dés | diced
  - 1 tsp chilli_powder optional
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: "Aspergez le gari avec l’eau en le frottant du bout des doigts : il doit être humide, jamais pâteux."
    en: "Sprinkle the gari with the water, rubbing with your fingertips: it should be damp, never pasty."
  - fr: Cuisez l’oignon, les tomates et le piment 10 min dans l’huile à feu assez vif, avec du sel.
    en: Cook the onion, tomatoes and chilli powder in the oil over fairly high heat for 10 min, with salt.
  - fr: Cassez-y les œufs, ajoutez le poivron et brouillez 3 min.
    en: Break in the eggs, add the green pepper and scramble for 3 min.
  - fr: Incorporez le gari par poignées sur feu doux, jusqu’à ce qu’il soit chaud et uniformément rouge.
    en: Fold in the gari by the handful over low heat, until hot and evenly red.
