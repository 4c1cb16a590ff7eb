title: {fr: Ragoût de patates douces, en: Malian sweet potato stew}
aliases: [woso]
summary:
  fr: Patates douces mijotées à la tomate et au piment, un dîner de saison froide, ici dans sa version sans viande.
  en: Sweet potatoes simmered with tomato and chilli, a cold-season dinner, here in its meatless version.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
same_as: bf-ragout-de-patate-douce
art: {vessel: enamel, plating: pool, sauce: chunky rust, toppings: [cassava cream, chilli], finish: herbs}
ingredients:
  - 1.3 kg sweet_potato | à chair blanche | white-fleshed
  - 3 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 4 tomato | écrasées | crushed
  - 2 clove garlic | pilé | pounded
  - 1 vegetable_stock_cube
  - 1 scotch_bonnet optional
  - 3 spring_onion | ciselés | sliced
steps:
  - fr: Épluchez les patates douces et taillez-les en gros morceaux, en les gardant dans l’eau pour qu’elles ne noircissent pas.
    en: Peel the sweet potatoes and cut into large chunks, keeping them in water so they do not darken.
  - fr: Faites compoter les oignons, les tomates et l’ail 8 min dans l’huile.
    en: Stew the onions, tomatoes and garlic in the oil for 8 min.
  - fr: Ajoutez les patates, le cube de bouillon, le piment entier et de l’eau à mi-hauteur. Laissez cuire à couvert 20 min à feu moyen, jusqu’à ce que les angles s’arrondissent.
    en: Add the sweet potatoes, stock cube, whole Scotch bonnet and water to come halfway up. Cook, covered, for 20 min over medium heat, until the corners round off.
  - fr: Secouez la marmite pour lier le jus et parsemez d’oignons verts.
    en: Shake the pot to thicken the juices and scatter with the spring onions.
