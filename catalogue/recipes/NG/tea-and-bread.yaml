title: {fr: Thé au lait et pain beurré, en: Tea and bread}
aliases: [bread and tea]
summary:
  fr: Le petit déjeuner des jours de travail, du pain d’Agege trempé dans une grande tasse de thé très lacté.
  en: The working-day breakfast, Agege bread dunked in a big mug of very milky tea.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor]
keeps: 0
same_as: bi-the-pain
art: {vessel: plate, plating: pile, toppings: [bread_slice, butter]}
ingredients:
  - 12 slice sliced_bread | d’Agege si possible | Agege if possible
  - 40 g margarine
  - 4 sachet black_tea
  - 60 g milk_powder
  - 3 tbsp sugar
  - 1.1 l water
steps:
  - fr: Versez l’eau bouillante sur le thé, dans de grandes tasses, et retirez les sachets après 3 min.
    en: Pour the boiling water onto the tea in large mugs and take out the bags after 3 min.
  - fr: Mêlez à sec le lait en poudre et le sucre, pour éviter les grumeaux, puis faites-les fondre dans les tasses.
    en: Mix the milk powder and sugar dry, to avoid lumps, then dissolve them in the mugs.
  - fr: Étalez la margarine sur le pain de mie, pliez les tranches et trempez-les.
    en: Spread the margarine on the bread, fold the slices and dunk them.
