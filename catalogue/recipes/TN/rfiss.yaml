title: {fr: Rfiss aux dattes, en: Date rfiss}
aliases: [rfissa tunisienne, rfiss kairouanais]
summary:
  fr: Galette de semoule émiettée avec des dattes et du beurre, le petit-déjeuner des jours de fête à Kairouan.
  en: Semolina flatbread crumbled with dates and butter, the feast-day breakfast of Kairouan.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 50
art: {vessel: clay, plating: crown, base: couscous caramel, toppings: [date], finish: sugar}
ingredients:
  - 350 g fine_semolina
  - 3 tbsp olive_oil
  - 170 ml water
  - 220 g dates | dénoyautées et hachées | stoned and chopped
  - 40 g butter
  - 2 tbsp sugar
  - 2 pinch salt
steps:
  - fr: Liez la semoule avec l’huile, le sel et l’eau, et aplatissez en galettes minces.
    en: Bind the semolina with the oil, salt and water, and flatten into thin cakes.
  - fr: Cuisez-les 4 min de chaque côté sur une poêle sèche, puis pilez-les encore chaudes en miettes fines.
    en: Cook them for 4 min on each side in a dry pan, then pound to fine crumbs while still hot.
  - fr: Mêlez-y les dattes et passez le tout 10 min à la vapeur pour les ramollir.
    en: Mix in the dates and steam everything for 10 min to soften them.
  - fr: Travaillez avec le beurre et le sucre jusqu’à ce que les miettes brunissent et servez tiède.
    en: Work in the butter and sugar until the crumbs turn brown, and serve warm.
