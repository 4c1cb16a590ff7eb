keep_open_jar:
  questions:
    - Bocal entamé, frigo ou placard ?
    - Conserver un bocal ouvert
    - Keep an opened jar
    - Keep ketchup
    - Conserver la moutarde
    - Store soy sauce
    - Conserver le vinaigre
    - Keep tamarind
  fr: Une fois ouvert, un bocal va au frigo, et son étiquette fait foi. Ketchup, moutarde, tamarin, cornichons et sauce soja y tiennent plusieurs mois ; une sauce cuisinée, 3 jours seulement. Le vinaigre et le miel restent au placard.
  en: Once opened, a jar goes in the fridge, and its label has the last word. Ketchup, mustard, tamarind, gherkins and soy sauce keep there for several months; a cooking sauce, for only 3 days. Vinegar and honey stay in the cupboard.

keep_jam:
  questions:
    - Conserver la confiture
    - How long does jam keep?
    - Keep chutney
  fr: Ouverts, la confiture et le chutney tiennent environ 1 mois au frigo. Servez-vous avec une cuillère propre, et jetez tout le pot s’il moisit.
  en: Once opened, jam and chutney keep for about 1 month in the fridge. Use a clean spoon, and discard the whole jar if it goes mouldy.

keep_cream:
  questions:
    - Conserver la crème fraîche
    - Crème fraîche ouverte
    - How long does opened cream last?
  fr: Ouverte, la crème tient 3 jours au frigo, bien refermée, sauf autre indication sur le pot. Jetez-la si elle a changé d’odeur ou de couleur, ou au moindre point de moisi.
  en: Once opened, cream keeps for 3 days in the fridge, tightly closed, unless the pot says otherwise. Discard it if its smell or colour has changed, or at any spot of mould.

keep_soured_milk:
  questions:
    - Conserver le lait caillé
    - How long does amasi keep?
    - Keep homemade yoghurt
    - Conserver le yaourt maison
    - How long does yoghurt keep?
  fr: "Le yaourt et le lait caillé vont au frigo : fermés, jusqu’à leur date ; entamés, 3 jours. Faits maison, en pots propres et fermés, comptez 1 semaine. Un peu de liquide clair dessus est normal, mais pas le moisi ni un couvercle bombé."
  en: "Yoghurt and soured milk go in the fridge: unopened, until their date; once opened, for 3 days. Homemade, in clean, closed pots, allow 1 week. A little clear liquid on top is normal, but mould or a bulging lid is not."

keep_tinned_milk:
  questions:
    - Keep opened evaporated milk
    - Conserver le lait concentré
    - Lait concentré ouvert
    - Keep condensed milk
  fr: "Ouvert, versez-le dans un pot fermé et mettez-le au frigo : 3 jours s’il n’est pas sucré, 1 semaine s’il l’est. Ne laissez pas la boîte percée sur la table."
  en: "Once opened, pour it into a closed jar and refrigerate it: 3 days for evaporated milk, 1 week for sweetened condensed. Don’t leave the pierced tin on the table."

keep_milk_powder:
  questions:
    - Store powdered milk
    - Conserver le lait en poudre
  fr: "Ouvert, il tient environ 3 mois en boîte hermétique, au sec et hors du frigo. Une fois délayé, gardez-le au froid comme du lait frais. Pour un lait infantile, suivez la boîte : les délais sont bien plus courts."
  en: "Once opened, it keeps for about 3 months in an airtight tin, dry and out of the fridge. Once mixed, keep it cold like fresh milk. For infant formula, follow the tin: the limits are much shorter."

keep_yeast:
  questions:
    - Conserver la levure
    - Store yeast
    - Keep fresh yeast
    - Keep baking powder
    - Freeze yeast
  fr: Ouverte, la levure boulangère sèche tient 4 mois au frigo, bien fermée ; la fraîche, 2 semaines. Les deux se congèlent. La levure chimique reste au placard, au sec, environ 6 mois.
  en: Once opened, dried yeast keeps for 4 months in the fridge, tightly closed; fresh yeast, for 2 weeks. Both can be frozen. Baking powder stays in a dry cupboard for about 6 months.

keep_tea_coffee:
  questions:
    - Conserver le café
    - Store tea
    - Does coffee expire?
  fr: Gardez-les en boîte opaque et hermétique, hors du frigo et loin des épices. Le café moulu garde son arôme 1 mois, le thé et le café vert environ 1 an. Ensuite, ils sont fades mais sans danger s’ils sont restés secs.
  en: Keep them in an opaque, airtight tin, out of the fridge and away from spices. Ground coffee holds its aroma for 1 month, tea and green coffee for about 1 year. After that they are dull but safe if they stayed dry.

keep_palm_wine:
  questions:
    - Conserver le vin de palme
    - How long does palm wine keep?
  fr: "Frais, il se boit le jour même, car il fermente d’heure en heure et devient plus fort et plus aigre. Au frigo, il tient 1 à 2 jours. Ne le fermez pas hermétiquement : la bouteille pourrait éclater."
  en: "Fresh palm wine is for drinking the same day, as it ferments by the hour and turns stronger and sourer. In the fridge it keeps for 1 to 2 days. Don’t seal it tightly: the bottle could burst."

keep_nuts:
  questions:
    - Store cashews
    - Conserver les amandes
    - Conserver les noix
    - Store sesame seeds
    - Store tiger nuts
  fr: En bocal hermétique, comptez 1 mois au placard, 6 au frigo et 12 au congélateur. Jetez ce qui sent le rance ou porte du moisi.
  en: In an airtight jar, allow 1 month in the cupboard, 6 in the fridge and 12 in the freezer. Discard any that smell rancid or show mould.

keep_stock_cubes:
  questions:
    - Conserver les cubes
    - Store seasoning cubes
    - Stock cubes past the date
  fr: Au sec, dans leur emballage, ils tiennent 1 an ou plus, et perdent seulement du goût après leur date. Gardez-les en boîte fermée, loin de la vapeur. Jetez ceux qui coulent ou sentent le rance.
  en: Kept dry in their wrappers, they last 1 year or more, and only lose flavour after their date. Keep them in a closed tub, away from steam. Discard any that are oozing or smell rancid.

cloudy_oil:
  questions:
    - Oil has gone cloudy
    - Cloudy oil, is it spoilt?
    - Huile trouble
    - Un dépôt au fond de l’huile
    - Sediment in the oil
    - L’huile d’olive a figé
  fr: "C’est normal : le froid trouble ou fige l’huile, et une huile non filtrée fait un dépôt. Elle s’éclaircit à la chaleur de la pièce ; transvasez-la pour laisser le fond. Ne la jetez que si elle sent le rance ou le moisi."
  en: "That is normal: cold clouds or sets oil, and unfiltered oil leaves a sediment. It clears at room temperature; pour it off to leave the dregs behind. Discard it only if it smells rancid or musty."

keep_sausages:
  questions:
    - Conserver les merguez
    - How long do sausages keep?
    - Raw boerewors in the fridge
    - Congeler des saucisses
  fr: Crues, les saucisses tiennent 1 à 2 jours au frigo et 2 mois au congélateur. Cuites, comptez 3 jours au frigo. En barquette fermée, suivez la date limite.
  en: Raw sausages keep for 1 to 2 days in the fridge and 2 months in the freezer. Cooked, allow 3 days in the fridge. In an unopened pack, follow the use-by date.

keep_cold_cuts:
  questions:
    - How long does polony keep?
    - Conserver le jambon
    - Conserver la charcuterie
    - Cachir entamé
    - Keep bacon
  fr: Entamée, la charcuterie cuite tient 3 jours au frigo, bien emballée, et le bacon 1 semaine. Jetez-les s’ils poissent, sentent l’aigre ou ont passé leur date limite.
  en: Once opened, cooked cold meats keep for 3 days in the fridge, well wrapped, and bacon for 1 week. Discard them if they are tacky, smell sour or are past their use-by date.

keep_marinated:
  questions:
    - Keep marinated chicken in the fridge
    - Conserver la viande marinée
    - Congeler la viande marinée
    - Keep marinated fish
    - Does seasoned meat keep longer?
  fr: Au frigo, couvertes, la viande et la volaille marinées tiennent 2 jours, le poisson 1 jour. La marinade ne prolonge pas leur conservation et ne remplace pas le froid. Vous pouvez aussi les congeler dans leur marinade, pour 3 mois.
  en: Covered in the fridge, marinated meat and poultry keep for 2 days, fish for 1. A marinade does not make them last longer or replace chilling. You can also freeze them in their marinade, for 3 months.

keep_live_shellfish:
  questions:
    - Vivants, ils tiennent jusqu’à demain ?
    - Garder des crabes vivants
    - Keep live crabs
    - Conserver les moules
    - Keep periwinkles
  fr: Crabes et coquillages vivants tiennent 1 jour au frigo, sous un linge humide. Ne les mettez ni dans l’eau douce ni en sac fermé, où ils meurent. Jetez ceux qui sont morts avant la cuisson.
  en: Live crabs and shellfish keep for 1 day in the fridge, under a damp cloth. Don’t put them in fresh water or a closed bag, where they die. Discard any that are dead before cooking.

keep_snails:
  questions:
    - Store snails
    - Conserver les escargots
    - Freeze snails
  fr: Vivants, ils tiennent plusieurs jours dans un panier aéré et couvert, à l’ombre ; retirez les morts. Décoquillés et lavés, ils se gardent 1 jour au frigo ou 3 mois au congélateur.
  en: Live ones keep for several days in a covered, airy basket in the shade; remove any that die. Shelled and washed, they keep for 1 day in the fridge or 3 months in the freezer.
