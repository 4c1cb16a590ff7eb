title: {fr: Badendjel mchermel, en: Badendjel mchermel}
aliases: [aubergines à l’ail et au vinaigre, بادنجال مشرمل]
summary:
  fr: Tranches d’aubergine dorées puis marinées à l’ail et au vinaigre, une entrée froide de l’été.
  en: Aubergine slices browned, then steeped in garlic and vinegar, a cold summer starter.
type: starter
servings: 4
minutes: 80
frequency: sometimes
keeps: 3
art: {vessel: enamel, plating: pile, toppings: [chips brown, aubergine], finish: herbs}
ingredients:
  - 2 aubergine | en tranches de 1 cm | in 1 cm slices
  - 5 tbsp olive_oil
  - 3 clove garlic | hachées | chopped
  - 1 tsp cumin
  - 2 tbsp vinegar
  - 8 sprig parsley | haché | chopped
  - salt
steps:
  - fr: Salez les aubergines, laissez-les dégorger 20 min et essuyez-les.
    en: Salt the aubergines, let them drain for 20 min and wipe dry.
  - fr: Poêlez-les dans l’huile 4 min de chaque côté et rangez-les dans un plat.
    en: Pan-fry them in the oil for 4 min on each side and lay in a dish.
  - fr: Dans la poêle éteinte, remuez l’ail, le cumin et le vinaigre avec un trait d’eau, puis versez sur les tranches.
    en: With the heat off, swirl the garlic, cumin and vinegar in the pan with a dash of water, then pour over the slices.
  - fr: Couvrez de persil et laissez mariner 25 min.
    en: Cover with the parsley and leave to steep for 25 min.
