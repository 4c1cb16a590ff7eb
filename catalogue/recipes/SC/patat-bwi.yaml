title: {fr: Patates douces au coco râpé, en: Sweet potatoes with grated coconut}
aliases: [gro manze]
summary:
  fr: Patates douces bouillies et coco râpé, le petit-déjeuner d’autrefois que le pain a peu à peu remplacé.
  en: Boiled sweet potatoes and grated coconut, the old-time breakfast that bread has gradually replaced.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: sometimes
keeps: 2
art: {vessel: leaf, plating: pool, base: tubers orange, toppings: [coconut]}
ingredients:
  - 900 g sweet_potato
  - 50 g desiccated_coconut
  - 1 tbsp brown_sugar optional
  - salt
steps:
  - fr: Épluchez les patates douces, coupez-les en tronçons et couvrez-les à peine d’eau salée. Cuisez 18 min, jusqu’à ce qu’une lame les traverse.
    en: Peel the sweet potatoes, cut into chunks and barely cover with salted water. Cook for 18 min, until a blade passes through.
  - fr: Humectez la noix de coco de quelques cuillerées de leur eau et mêlez-y le sucre roux.
    en: Moisten the coconut with a few spoonfuls of their water and mix in the brown sugar.
  - fr: Égouttez les patates et roulez-les, fumantes, dans le coco.
    en: Drain the sweet potatoes and roll them, steaming, in the coconut.
