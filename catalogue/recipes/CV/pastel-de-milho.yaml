title: {fr: Pastel de milho, en: Pastel de milho}
aliases: [pastel com diabo dentro, pastel di midju]
summary:
  fr: Chaussons de maïs et de patate douce « avec le diable dedans », du thon pimenté, spécialité de São Domingos.
  en: Maize and sweet potato turnovers “with the devil inside”, a fiery tuna filling, the speciality of São Domingos.
type: snack
servings: 6
minutes: 85
frequency: sometimes
keeps: 0
art: {vessel: basket, plating: pile, toppings: [turnover yellow, chilli]}
ingredients:
  - 400 g sweet_potato
  - 220 g maize_flour
  - 250 g fresh_tuna | haché | chopped
  - 1 onion | haché | chopped
  - 3 bird_chilli | hachés | chopped
  - 1 tbsp tomato_paste
  - 650 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Faites bouillir les patates douces pelées 20 min. Écrasez-les chaudes avec la farine de maïs, du sel et assez de leur eau pour une pâte qui ne craque pas.
    en: Boil the peeled sweet potatoes for 20 min. Mash them hot with the maize flour, salt and enough of their water for a dough that does not crack.
  - fr: Cuisez l’oignon, les piments, le concentré de tomate et le thon 8 min dans un peu d’huile.
    en: Cook the onion, chillies, tomato purée and tuna in a little of the oil for 8 min.
  - fr: Aplatissez des boulettes de pâte sur un film, garnissez-les et repliez-les à l’aide du film en soudant le bord.
    en: Flatten balls of dough on cling film, fill them and use the film to fold them over, sealing the edge.
  - fr: Faites frire dans l’huile à 175 °C, 5 min par fournée, jusqu’à ce que les chaussons soient croustillants et jaune foncé.
    en: Fry in the oil at 175 °C for 5 min per batch, until the turnovers are crisp and deep yellow.
