title: {fr: Zroudia mchermla, en: Zroudia mchermla}
aliases: [carottes au carvi, زرودية مشرملة]
summary:
  fr: Carottes à l’ail, au carvi et au vinaigre, mangées froides en entrée.
  en: Carrots with garlic, caraway and vinegar, eaten cold as a starter.
type: starter
servings: 4
minutes: 55
frequency: everyday
keeps: 3
art: {vessel: plate, plating: pile, toppings: [carrot], finish: herbs}
ingredients:
  - 6 carrot | en rondelles | sliced
  - 3 clove garlic | pilées | crushed
  - 1 tsp caraway | moulu | ground
  - 1 tsp paprika
  - 2 tbsp olive_oil
  - 1 tbsp vinegar
  - 6 sprig parsley
  - salt
steps:
  - fr: Faites cuire les carottes 12 min dans peu d’eau salée.
    en: Cook the carrots in a little salted water for 12 min.
  - fr: Chauffez doucement l’ail, le carvi et le paprika dans l’huile, puis ajoutez les carottes avec un fond de leur eau.
    en: Gently heat the garlic, caraway and paprika in the oil, then add the carrots with a splash of their water.
  - fr: Laissez-les se glacer 7 min et versez le vinaigre.
    en: Let them glaze for 7 min and pour in the vinegar.
  - fr: Faites refroidir 30 min avant de parsemer de persil.
    en: Cool for 30 min before scattering with the parsley.
