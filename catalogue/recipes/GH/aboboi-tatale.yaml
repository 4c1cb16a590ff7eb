title: {fr: Aboboi et tatale, en: Aboboi and tatale}
aliases: [tatale, bambara beans and plantain pancakes]
summary:
  fr: Pois bambara légèrement sucrés et galettes épicées de plantain trop mûr, un déjeuner du samedi.
  en: Lightly sweetened Bambara beans with spiced pancakes of overripe plantain, a Saturday lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
keeps: 2
advance:
  hours: 10
  fr: Faites tremper les pois bambara dès la veille au soir.
  en: Soak the Bambara beans from the evening before.
art: {vessel: plate, plating: beside, sauce: beans tan, toppings: [round_pancake caramel]}
ingredients:
  - 250 g bambara_beans
  - 1.3 l water
  - 1 tbsp sugar
  - 3 ripe_plantain | presque noires, pelées | nearly black, peeled
  - 80 g maize_flour
  - 1 onion
  - 20 g ginger
  - 1 tsp chilli_powder optional
  - 4 tbsp palm_oil
  - 1 tsp salt
steps:
  - fr: Mettez les pois égouttés dans l’eau, maintenez 10 min de gros bouillons, puis laissez mijoter 1 h 30.
    en: Put the drained beans in the water, hold at a rolling boil for 10 min, then simmer for 1 h 30.
  - fr: Pendant ce temps, écrasez les plantains avec l’oignon et le gingembre râpés, le piment, la farine de maïs et du sel. Laissez reposer 20 min.
    en: Meanwhile, mash the plantains with the grated onion and ginger, chilli powder, maize flour and salt. Rest for 20 min.
  - fr: Cuisez de petites galettes dans un film d’huile de palme, 3 min par face à feu moyen, jusqu’à ce que leurs bords caramélisent.
    en: Cook small pancakes in a film of palm oil, 3 min a side over medium heat, until their edges caramelise.
  - fr: Écrasez une louche de pois pour lier leur jus, ajoutez le sucre, salez et servez avec les galettes.
    en: Mash a ladle of beans to thicken their liquid, add the sugar, season and serve with the pancakes.
