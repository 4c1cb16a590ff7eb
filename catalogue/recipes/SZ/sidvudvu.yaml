title: {fr: Sidvudvu, en: Sidvudvu}
summary:
  fr: Bouillie orangée de potiron et de maïs, mangée le matin au temps des récoltes.
  en: An orange porridge of pumpkin and maize, eaten in the morning at harvest time.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
art: {vessel: calabash, plating: pool, base: porridge orange, toppings: [pumpkin]}
ingredients:
  - 900 g pumpkin
  - 160 g maize_flour
  - 700 ml water
  - 2 tbsp sugar
  - 1 pinch salt
steps:
  - fr: Pelez et épépinez le potiron, coupez-le et cuisez-le 20 min dans l’eau avec le sel.
    en: Peel and seed the pumpkin, cut it up and cook it in the water with the salt for 20 min.
  - fr: Défaites-le au fouet dans son eau, puis ajoutez la farine de maïs petit à petit.
    en: Whisk it to a pulp in its water, then add the maize flour little by little.
  - fr: Couvrez et laissez 20 min à feu doux, en raclant le fond de temps à autre. Ajoutez le sucre et servez chaud ou tiède.
    en: Cover and leave over low heat for 20 min, scraping the bottom now and again. Add the sugar and serve hot or warm.
