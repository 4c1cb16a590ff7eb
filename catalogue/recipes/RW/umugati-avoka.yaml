title: {fr: Pain et avocat, en: Bread and avocado}
aliases: [umugati na avoka]
summary:
  fr: L’avocat du jardin étalé en guise de beurre, avec le thé du matin.
  en: Avocado from the garden spread in place of butter, with morning tea.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
goes_with: [rw-icyayi]
same_as: ci-pain-avocat
art: {vessel: board, plating: pile, toppings: [bread_slice, avocado]}
ingredients:
  - 2 avocado | bien mûrs | fully ripe
  - 8 slice sliced_bread
  - 0.5 lemon optional
  - salt
steps:
  - fr: Ouvrez les avocats, retirez le noyau et travaillez la chair à la fourchette dans sa peau, avec du sel et quelques gouttes de citron.
    en: Open the avocados, take out the stone and fork up the flesh in its skin, with salt and a few drops of lemon.
  - fr: Étalez en couche épaisse sur le pain de mie et mangez avant que cela ne brunisse.
    en: Spread thickly on the sliced bread and eat before it darkens.
