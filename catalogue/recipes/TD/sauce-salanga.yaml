title: {fr: Sauce gombo sec au salanga, en: Dried okra sauce with salanga}
summary:
  fr: De petits poissons séchés du lac et du gombo en poudre, la sauce économique de la saison sèche.
  en: Small dried lake fish and powdered okra, the thrifty sauce of the dry season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: td-boule-de-sorgho, dish: {fr: Sauce gombo sec au salanga, en: Dried okra sauce with salanga}, alternatives: [td-boule-de-mil, td-boule-de-mais]}
art: {vessel: calabash, plating: beside, base: ball brown, sauce: smooth khaki, toppings: [small_fish]}
ingredients:
  - 120 g dried_small_fish | salanga | salanga
  - 35 g dried_okra | en poudre | powdered
  - 2 onion
  - 2 tomato
  - 2 clove garlic
  - 0.5 tsp chilli_powder optional
  - 3 tbsp peanut_oil
  - 850 ml water | pour la sauce | for the sauce
  - 340 g sorghum_flour for_starch
  - 1 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Ôtez la tête des petits poissons séchés et lavez-les dans deux eaux tièdes pour enlever le sable.
    en: Take the heads off the small dried fish and wash them twice in warm water to get rid of the sand.
  - fr: Dorez les oignons hachés 7 min dans l’huile. Ajoutez les tomates et l’ail écrasés, le piment, les poissons et l’eau de la sauce, et cuisez 20 min.
    en: Brown the chopped onions in the oil for 7 min. Add the crushed tomatoes and garlic, chilli powder, fish and the water for the sauce, and cook for 20 min.
  - fr: Pendant ce temps, brassez la farine de sorgho 15 min dans son eau bouillante et tassez-la en boule dans un bol mouillé.
    en: Meanwhile, churn the sorghum flour in its boiling water for 15 min and pack it into a ball in a wet bowl.
    for_starch: true
  - fr: Saupoudrez le gombo séché sur la sauce en fouettant, laissez-la filer 7 min à petit feu et salez au besoin.
    en: Dust the dried okra over the sauce, whisking, let it draw for 7 min on a low flame and salt if needed.
