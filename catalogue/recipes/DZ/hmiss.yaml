title: {fr: Hmiss, en: Hmiss}
aliases: [hmis, ifelfel, felfla, حميس]
summary:
  fr: Poivrons et tomates grillés puis pilés à l’huile d’olive, un déjeuner d’été que l’on ramasse avec du pain.
  en: Peppers and tomatoes charred, then pounded with olive oil, a summer lunch scooped up with bread.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-lben]
starch: {side: ma-pain-rond, dish: {fr: Hmiss, en: Hmiss}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: clay, plating: beside, base: loaf, sauce: chunky khaki gold, toppings: [pepper green, olive black]}
ingredients:
  - 6 green_pepper
  - 2 green_chilli optional
  - 3 tomato
  - 2 clove garlic
  - 4 tbsp olive_oil
  - 8 black_olives optional
  - 360 g round_bread for_starch
  - salt
steps:
  - fr: Faites noircir poivrons, piments et tomates 20 min sous le gril en les retournant.
    en: Blacken the peppers, chillies and tomatoes under the grill for 20 min, turning them.
  - fr: Enfermez-les 10 min dans un saladier couvert, puis ôtez peaux et graines sans les rincer.
    en: Shut them in a covered bowl for 10 min, then remove skins and seeds without rinsing.
  - fr: Pilez-les grossièrement avec l’ail et du sel, puis faites-les revenir 5 min dans la moitié de l’huile.
    en: Pound them roughly with the garlic and salt, then fry in half the oil for 5 min.
  - fr: Arrosez du reste d’huile crue, ajoutez les olives et laissez tiédir.
    en: Pour on the rest of the oil, add the olives and leave until just warm.
  - fr: Déchirez le pain en bouchées pour puiser dans le plat.
    en: Tear the bread into mouthfuls to scoop from the dish.
    for_starch: true
