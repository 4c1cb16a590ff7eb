title: {fr: Courgettes à la chermoula, en: Courgettes in chermoula}
aliases: [graa khadra mchermla, قرعة مشرملة]
summary:
  fr: Bâtonnets de courgette cuits dans leur marinade et servis froids avant le plat.
  en: Courgette sticks cooked in their marinade and served cold before the main dish.
type: starter
servings: 4
minutes: 25
frequency: sometimes
keeps: 3
art: {vessel: plate, plating: pile, toppings: [courgette, lime yellow], finish: spice}
ingredients:
  - 3 courgette | en bâtonnets | in sticks
  - 2 clove garlic | haché | chopped
  - 1 tsp paprika
  - 0.5 tsp cumin
  - 0.5 bunch parsley | haché | chopped
  - 2 tsp vinegar
  - 2 tbsp olive_oil
  - 80 ml water
  - salt
steps:
  - fr: Étalez les courgettes dans une poêle avec l’eau, l’huile, l’ail, le paprika, le cumin et du sel.
    en: Spread the courgettes in a frying pan with the water, oil, garlic, paprika, cumin and salt.
  - fr: Laissez cuire à couvert 8 min à feu moyen, puis découvrez 5 min pour qu’elles rissolent légèrement.
    en: Cook, covered, for 8 min over medium heat, then uncover for 5 min so that they fry a little.
  - fr: Déglacez au vinaigre, ajoutez le persil et laissez refroidir dans le plat de service.
    en: Splash in the vinegar, add the parsley and leave to cool in the serving dish.
