title: {fr: Chou-fleur frit à la chermoula, en: Fried cauliflower with chermoula}
aliases: [chiflor mqli, شيفلور مقلي]
summary:
  fr: Bouquets épicés et croustillants, servis à côté des lentilles ou des haricots de midi.
  en: Crisp, spiced florets, served beside the midday lentils or beans.
type: side
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [cauliflower gold, lime yellow]}
ingredients:
  - 1 cauliflower | en bouquets | in florets
  - 2 egg
  - 2 clove garlic | écrasé | crushed
  - 2 tsp paprika
  - 1 tsp cumin
  - 60 g wheat_flour
  - 500 ml vegetable_oil for_frying
  - 0.5 tsp salt
steps:
  - fr: Passez le chou-fleur 7 min à la vapeur et laissez-le sécher sur un linge.
    en: Steam the cauliflower for 7 min and let it dry on a cloth.
  - fr: Battez les œufs avec l’ail, le paprika, le cumin et le sel.
    en: Beat the eggs with the garlic, paprika, cumin and salt.
  - fr: Roulez les bouquets dans la farine, puis dans l’œuf, et plongez-les 4 min par fournée dans l’huile à 175 °C, jusqu’à ce qu’ils soient roux. Égouttez bien.
    en: Roll the florets in the flour, then the egg, and drop into the oil at 175 °C for 4 min per batch, until russet. Drain well.
