title: {fr: Kunun zaki, en: Kunun zaki}
aliases: [kunu, kunu zaki]
summary:
  fr: Boisson de mil et de patate douce au gingembre, qui désaltère et cale sur les marchés du Nord.
  en: A gingery millet and sweet potato drink that both quenches and fills in northern markets.
type: drink
servings: 8
minutes: 210
frequency: regional
occasions: [iftar]
keeps: 2
advance:
  hours: 12
  fr: Lavez le mil et laissez-le tremper toute la nuit au réfrigérateur.
  en: Wash the millet and leave it to steep overnight in the fridge.
art: {vessel: glass, plating: pool, sauce: creamy beige, toppings: [ice]}
ingredients:
  - 260 g millet
  - 150 g sweet_potato
  - 30 g ginger
  - 5 cloves
  - 80 g sugar
  - 2 l water
steps:
  - fr: Broyez le mil égoutté, le gingembre et les clous de girofle avec un quart de l’eau. Ajoutez le reste de l’eau, bouillante, et cuisez 5 min en remuant.
    en: Grind the drained millet, ginger and cloves with a quarter of the water. Add the rest of the water, boiling, and cook for 5 min, stirring.
  - fr: Laissez retomber la chaleur 15 min, puis incorporez la patate douce crue, pelée et mixée, qui liquéfie et adoucit la bouillie. Attendez 1 h.
    en: Let the heat drop for 15 min, then stir in the raw sweet potato, peeled and blended, which thins and sweetens the gruel. Wait 1 h.
  - fr: Filtrez, ajoutez le sucre et réfrigérez 2 h. Remuez avant de verser.
    en: Strain, add the sugar and refrigerate for 2 h. Stir before pouring.
