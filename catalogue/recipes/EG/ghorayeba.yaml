title: {fr: Ghorayeba, en: Ghorayeba}
aliases: [غريبة]
summary:
  fr: Sablés pâles au ghee, si tendres qu’ils fondent sur la langue, compagnons du kahk à l’Aïd.
  en: Pale ghee biscuits so tender that they melt on the tongue, kahk’s companions at Eid.
type: dessert
servings: 8
minutes: 90
frequency: sometimes
occasions: [eid_fitr]
keeps: 7
freezes: true
art: {vessel: clay, plating: pile, toppings: [biscuit cream, peanut green]}
ingredients:
  - 150 g ghee | froid | cold
  - 75 g icing_sugar
  - 250 g wheat_flour
  - 15 g pistachios optional
steps:
  - fr: Fouettez le ghee et le sucre glace 7 min, jusqu’à obtenir une mousse blanche.
    en: Whip the ghee and icing sugar for 7 min, to a white mousse.
  - fr: Incorporez la farine à la main et raffermissez 30 min au froid.
    en: Work in the flour by hand and firm up in the fridge for 30 min.
  - fr: Roulez de petites billes, enfoncez une pistache dans chacune et cuisez 12 min au four préchauffé à 160 °C, sans coloration.
    en: Roll small balls, push a pistachio into each and bake in a preheated oven at 160 °C for 12 min, without colouring.
  - fr: Ne les décollez de la plaque qu’après 30 min.
    en: Do not lift them from the tray for 30 min.
