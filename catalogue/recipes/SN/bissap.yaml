title: {fr: Jus de bissap, en: Bissap}
aliases: [bisaab, jus d’hibiscus]
summary:
  fr: L’infusion glacée d’hibiscus à la menthe que l’on tend à tout visiteur.
  en: The iced hibiscus and mint infusion handed to every visitor.
type: drink
servings: 6
minutes: 150
frequency: everyday
occasions: [iftar, ceremony, eid_fitr]
keeps: 3
freezes: true
same_as: ci-bissap
art: {vessel: glass, plating: pool, sauce: clear crimson, toppings: [mint, ice]}
ingredients:
  - 60 g dried_hibiscus
  - 1.5 l water
  - 0.5 bunch mint
  - 140 g sugar
  - 1 sachet vanilla_sugar
steps:
  - fr: Passez vite les fleurs d’hibiscus sous l’eau froide pour en chasser le sable.
    en: Run the hibiscus flowers quickly under cold water to shift any sand.
  - fr: Versez dessus l’eau frémissante, ajoutez la menthe froissée et laissez infuser 30 min.
    en: Pour on the simmering water, add the bruised mint and infuse for 30 min.
  - fr: Filtrez sans verser le dépôt, dissolvez le sucre et le sucre vanillé dans l’infusion et réfrigérez 1 h 45.
    en: Strain, leaving the sediment behind, dissolve the sugar and vanilla sugar in it and chill for 1 h 45.
