title: {fr: Bouillie de maïs à l’arachide, en: Maize and peanut porridge}
summary:
  fr: Brisures de maïs enrichies de pâte d’arachide, le repas du matin avant les travaux des champs.
  en: Maize grits enriched with peanut paste, the morning meal before work in the fields.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 45
frequency: everyday
occasions: [suhoor]
keeps: 1
goes_with: [ml-sho-froufrou]
art: {vessel: calabash, plating: pool, base: porridge gold, toppings: [peanut]}
ingredients:
  - 180 g maize_grits
  - 1.4 l water
  - 60 g peanut_paste
  - 60 g sugar
  - 0.5 lemon
steps:
  - fr: Cuisez la semoule de maïs 25 min dans l’eau, à petits bouillons, en raclant le fond.
    en: Cook the maize grits in the water at a low bubble for 25 min, scraping the bottom.
  - fr: Détendez la pâte d’arachide avec une louche de bouillie, reversez et poursuivez 12 min.
    en: Loosen the peanut paste with a ladle of porridge, pour it back and go on for 12 min.
  - fr: Ajoutez le sucre et le jus du citron une fois le feu éteint.
    en: Add the sugar and lemon juice once the heat is off.
