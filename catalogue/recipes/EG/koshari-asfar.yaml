title: {fr: Kochari eskandarani, en: Koshari eskandarani}
aliases: [koshari asfar, kochari jaune, كشري إسكندراني, كشري أصفر]
summary:
  fr: Le kochari jaune de la côte, aux lentilles corail et sans pâtes, servi à la maison avec des œufs dorés.
  en: The yellow koshari of the coast, with red lentils and no pasta, served at home with browned eggs.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
goes_with: [eg-salata-baladi, eg-betengan-mekhalel]
art: {vessel: clay, plating: crown, base: rice yellow, toppings: [egg, onion brown]}
ingredients:
  - 260 g short_grain_rice
  - 130 g red_lentils
  - 1 onion | haché | chopped
  - 2 tsp cumin
  - 0.5 tsp turmeric
  - 2.5 tbsp ghee
  - 650 ml water
  - 4 egg
  - salt
steps:
  - fr: Faites blondir l’oignon 6 min dans les deux tiers du ghee, avec le cumin et le curcuma.
    en: Lightly brown the onion in two thirds of the ghee for 6 min, with the cumin and turmeric.
  - fr: Lavez ensemble le riz et les lentilles, ajoutez-les avec l’eau et du sel, et cuisez 20 min à l’étouffée sur feu doux.
    en: Wash the rice and lentils together, add with the water and salt, and cook tightly covered on low heat for 20 min.
  - fr: Pendant ce temps, faites durcir les œufs 9 min, écalez-les et colorez-les dans le reste du ghee.
    en: Meanwhile, hard-boil the eggs for 9 min, shell them and brown them in the remaining ghee.
  - fr: Soulevez le riz à la fourchette, sans briser les lentilles, et plantez-y les œufs.
    en: Lift the rice with a fork, without breaking the lentils, and nestle the eggs in it.
