title: {fr: Maïs braisé et coco, en: Roast corn with coconut}
summary:
  fr: Épis grillés que l’on croque avec un éclat de noix de coco, en rentrant du travail.
  en: Grilled cobs nibbled with a shard of coconut on the way home from work.
type: snack
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
art: {vessel: basket, plating: pile, toppings: [corn, coconut]}
ingredients:
  - 4 corn_cob
  - 0.5 fresh_coconut
  - 1 tsp salt
steps:
  - fr: Effeuillez les épis de maïs et grillez-les 15 min sur la braise, en les tournant dès que les grains crépitent.
    en: Husk the corn cobs and grill over coals for 15 min, turning whenever the kernels pop.
  - fr: Pendant ce temps, décollez la chair de la noix de coco et cassez-la en éclats.
    en: Meanwhile, prise the coconut flesh from its shell and snap it into shards.
  - fr: Trempez un instant les épis brûlants dans un bol d’eau additionnée du sel et mangez en alternant avec le coco.
    en: Dip the hot cobs for a moment in a bowl of water with the salt, and eat in alternate bites with the coconut.
