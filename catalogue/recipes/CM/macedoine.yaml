title: {fr: Crudités de fête, en: Cameroon party salad}
aliases: [salade de crudités, salade camerounaise]
summary:
  fr: Chou et carottes râpés, œufs et sauce adoucie au lait concentré, le plateau qui ouvre les buffets.
  en: Shredded cabbage and carrots with eggs and a dressing sweetened with condensed milk, the platter that opens buffets.
type: starter
servings: 6
minutes: 35
frequency: sometimes
occasions: [ceremony, christmas]
keeps: 0
art: {vessel: plate, plating: pool, base: salad light_green, toppings: [egg, carrot, cucumber, tomato]}
ingredients:
  - 0.5 cabbage
  - 3 carrot
  - 1 cucumber
  - 2 tomato
  - 3 egg
  - 5 tbsp mayonnaise
  - 1 tbsp condensed_milk
  - 2 tbsp vinegar
  - salt
steps:
  - fr: Cuisez les œufs 10 min, refroidissez-les et coupez-les en rondelles.
    en: Boil the eggs for 10 min, cool them and cut into rounds.
  - fr: Émincez très finement le chou, arrosez-le d’eau bouillante, rafraîchissez-le et essorez-le. Râpez les carottes.
    en: Shred the cabbage hair-fine, pour boiling water over it, refresh and squeeze dry. Grate the carrots.
  - fr: Rangez-les en bandes sur un plateau, bordez de concombre et de tomates en tranches et décorez avec les œufs.
    en: Lay them in stripes on a platter, edge with sliced cucumber and tomatoes and decorate with the eggs.
  - fr: Fouettez la mayonnaise, le lait concentré, le vinaigre et du sel, et servez cette sauce à côté.
    en: Whisk the mayonnaise, condensed milk, vinegar and salt, and serve this dressing on the side.
