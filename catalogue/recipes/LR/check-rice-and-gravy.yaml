title: {fr: Check rice et gravy, en: Check rice and gravy}
summary:
  fr: Riz moucheté de feuilles de corète et poulet en sauce d’oignons, le repas du dimanche à Monrovia.
  en: Rice flecked with jute leaves and chicken in onion gravy, the Sunday meal in Monrovia.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: beside, base: rice light_green, sauce: onion rust, toppings: [drumstick, pepper]}
ingredients:
  - 320 g parboiled_rice
  - 120 g jute_leaves
  - 800 g chicken_thigh
  - 3 onion | émincés | sliced
  - 1 red_pepper | émincé | sliced
  - 2 tbsp tomato_paste
  - 1 scotch_bonnet optional
  - 3 tbsp vegetable_oil
  - 300 ml water
  - salt
steps:
  - fr: Faites bien brunir le poulet salé dans l’huile, 12 min, puis les oignons et le poivron, 8 min.
    en: Brown the salted chicken well in the oil, 12 min, then the onions and red pepper, 8 min.
  - fr: Ajoutez le concentré de tomate, le piment et l’eau et laissez mijoter 25 min, jusqu’à ce que le jus de la viande soit clair.
    en: Add the tomato purée, Scotch bonnet and water and simmer for 25 min, until the meat juices are clear.
  - fr: Pendant ce temps, cuisez le riz 20 min dans deux fois son volume d’eau ; blanchissez la corète 5 min et mixez-la.
    en: Meanwhile, cook the rice for 20 min in twice its volume of water; blanch the jute leaves for 5 min and blend them.
  - fr: Mélangez cette purée au riz, laissez reposer 5 min à couvert et servez avec le poulet et sa sauce.
    en: Stir this through the rice, leave, covered, for 5 min and serve with the chicken and gravy.
