title: {fr: Riz au poisson fumé, en: Smoked catfish rice}
summary:
  fr: Riz cuit dans une seule marmite avec du karité et le silure fumé du delta intérieur du Niger, pour le repas de midi.
  en: Rice cooked in one pot with shea butter and the smoked catfish of the inland Niger delta, for the midday meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 1
art: {vessel: pot, plating: crown, base: rice caramel, toppings: [smoked_fish, onion caramel]}
ingredients:
  - 250 g smoked_catfish
  - 3 tbsp shea_butter
  - 6 shallot | émincées | sliced
  - 1 tbsp tomato_paste
  - 2 dried_chilli optional
  - 0.5 tsp cumin
  - 750 ml water
  - 340 g rice
  - salt
steps:
  - fr: Trempez le silure fumé 10 min dans de l’eau bouillante, grattez la peau noire et levez la chair en ôtant les arêtes.
    en: Soak the smoked catfish in boiling water for 10 min, scrape off the black skin and lift the flesh off the bones.
  - fr: Chauffez bien le beurre de karité et faites-y brunir les échalotes 6 min. Ajoutez le poisson, le concentré de tomate, les piments et le cumin, et laissez cuire 2 min.
    en: Get the shea butter hot and brown the shallots in it for 6 min. Add the fish, tomato purée, chillies and cumin, and cook for 2 min.
  - fr: Versez l’eau mesurée et le riz, salez, et laissez cuire à couvert 20 min sur feu doux dès que cela bout.
    en: Add the measured water and the rice, season, and once it boils cook, covered, for 20 min on low heat.
  - fr: Soulevez le riz du fond vers le dessus pour répartir le poisson.
    en: Lift the rice from the bottom up to spread the fish through it.
