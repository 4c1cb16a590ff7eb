title: {fr: Aklui zogbon, en: Aklui zogbon}
aliases: [zogbon]
summary:
  fr: Bouillie de maïs à petits grumeaux roulés et à la citronnelle, criée dans les ruelles au réveil.
  en: A maize porridge with little rolled lumps and lemongrass, cried through the lanes at waking time.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
art: {vessel: calabash, plating: pool, base: porridge cream, toppings: [peanut]}
ingredients:
  - 300 g fermented_maize_dough | assez sèche | fairly dry
  - 1.3 l water
  - 2 lemongrass
  - 55 g sugar
  - 40 g roasted_peanuts
steps:
  - fr: Poussez la pâte de maïs à travers une passoire au-dessus d’une bassine et secouez pour arrondir les miettes.
    en: Push the maize dough through a colander into a basin and shake to round off the crumbs.
  - fr: Faites bouillir l’eau avec la citronnelle nouée et semez-y les grains.
    en: Boil the water with the knotted lemongrass and scatter in the grains.
  - fr: Cuisez 12 min en remuant doucement, jusqu’à ce qu’ils soient fermes dans un liquide nappant. Servez avec le sucre et les arachides.
    en: Cook for 12 min, stirring gently, until they are firm in a coating liquid. Serve with the sugar and peanuts.
