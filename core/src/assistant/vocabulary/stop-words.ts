import { splitWords } from '../../text';

/** Words that carry no constraint and no topic, in French, English and Pidgin. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    a abi about after ah ai aide aidez aie aimerais aki allez allo allons alors also always am an
    and any anything anyway apres are around as assez assia at au aunt auntie aunty aurais aurait
    aussi aux avaient avais avait avant avec avez avoir avons bah bana basically be became because
    become been before being ben besoin between bien biko bit bon bonne bons bref bro but by c ca
    came can car ce ceci cela celle celles celui ces cet cette ceux chale chaque charley chei chez
    chose come comes comme could d dans de dear deh deja dem des devant devenu devenue devient dey
    dh did dire dis dites do does doing dois doit doivent don donc dont du e eh ehen ehn eish ekie
    elle elles en enfin entre environ es est et etais etait ete etes etre eu euh eux every ewo
    exactement exactly facon faire fais faisons fait faites faut fit font for franchement from frr
    genre get gets getting go goes going good got great haba had haha haibo han has have he hein
    help her here him his hmm honestly hum i ici if il ils in inchallah innit inshallah into is it
    its j jamani jare je joor jor jusqu just kai keh kind kinda kindly know kwani l la le les less
    leur leurs like literally little ll lol lorsque lui m ma madame made maintenant mais make makes
    making mama maman mate max maxi maximum may maybe mbote mdr me meme mes might mine mis moi moins
    mon more most much must my myself n na nawa ndeysan ne need needs nice nos notre nous now o of
    off oga oh ok okay omg on one ones ont oo ooh ooo oops or ou ouf oups our out over par parce
    pardon per petit petite petits peu peut peuvent peux pis please plus possible pour pourrais
    pourriez pouvez pouvons pret prete ptdr puis put qu quand que quel quelque quelques qui quite
    quoi re ready really s sa sasa sawa se sef sera serait seront ses sha shall she shem sho should
    si sinon sis small so soit some someone something sommes son sont sort sorte still such suis sur
    surtout svp t ta take tanti tantie tantine tata te tell tes than that the their them then there
    these they thing things this tho those though tkt to toi ton tops toujours tous tout toute
    toutes tres truc tu turn turned u ugh um un una under une up us va vais vas vers very veulent
    veut veux voici voila vont vos votre voudrais voulez voulons vous vraiment walahi walaye wallah
    wallahi want was way we wee weh well were wesh wey what when which while will with within would
    wsh y yaani yallah yho yo yoh you your yours
  `),
);

export const POSSESSIVES = ['mon', 'ma', 'mes', 'my'];
