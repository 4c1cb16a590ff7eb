title: {fr: Koskossi au sucre, en: Sweet koskosi}
aliases: [couscous sucré égyptien, كسكسي]
summary:
  fr: En Égypte, le couscous se mange sucré, au ghee et au lait chaud, acheté le matin à la charrette.
  en: In Egypt couscous is eaten sweet, with ghee and hot milk, bought from a cart in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: sometimes
keeps: 1
art: {vessel: enamel, plating: crown, base: couscous cream, toppings: [coconut, raisin], finish: sugar}
ingredients:
  - 200 g couscous
  - 180 ml water
  - 1.5 tbsp ghee
  - 4 tbsp icing_sugar
  - 3 tbsp desiccated_coconut optional
  - 300 ml milk
steps:
  - fr: Faites gonfler le couscous 5 min dans l’eau, puis défaites-le à la fourchette.
    en: Soak the couscous in the water for 5 min, then fork it apart.
  - fr: Cuisez-le 18 min à la vapeur et enrobez-le de ghee.
    en: Steam it for 18 min and coat it with the ghee.
  - fr: Dressez en monticules sous le sucre glace et la noix de coco, et versez le lait chaud autour.
    en: Heap into mounds under the icing sugar and coconut, and pour the hot milk around.
